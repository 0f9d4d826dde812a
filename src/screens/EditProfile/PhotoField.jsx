import Camera from 'lucide-react-native/icons/camera';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from '../../components/form/ErrorText';
import { Button } from '../../components/ui/Button';
import { Avatar } from '../../components/users/Avatar';
import { useAccount } from '../../session/SessionContext';
import { useAvatarEditor } from './useAvatarEditor';

export function PhotoField() {
  const account = useAccount();
  const editor = useAvatarEditor();
  const hasPhoto = account.avatarUrl !== null;
  return (
    <View style={styles.field}>
      <Avatar user={account} size={112} />
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="outline"
          icon={Camera}
          label={hasPhoto ? 'Change photo' : 'Add a photo'}
          isLoading={editor.isUploading}
          isDisabled={editor.isRemoving}
          onPress={editor.choosePhoto}
        />
        {hasPhoto && (
          <Button
            isCompact
            variant="text"
            label="Remove"
            aria-label="Remove photo"
            isLoading={editor.isRemoving}
            isDisabled={editor.isUploading}
            onPress={editor.removePhoto}
          />
        )}
      </View>
      <ErrorText align="center" message={editor.errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: 10, paddingTop: 10 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
