import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ErrorText } from '../../components/form/ErrorText';
import { LimitCounter } from '../../components/form/LimitCounter';
import { TextInput } from '../../components/form/TextInput';
import { IconButton } from '../../components/ui/IconButton';
import { UnsavedChangesGuard } from '../../overlays/UnsavedChangesGuard';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_COMMENT_LENGTH, useCommentDraft } from './useCommentDraft';

const MIN_COUNTED_LENGTH = 0.8 * MAX_COMMENT_LENGTH;

/** Calls `onSent` with the id of each comment that the server accepts. */
export function CommentComposer({ postKey, inputRef, onFocusChange, onSent }) {
  const { colors } = useTheme();
  const draft = useCommentDraft(postKey, onSent);
  return (
    <>
      <ErrorText message={draft.errorMessage} />
      <View style={styles.row}>
        <TextInput
          ref={inputRef}
          multiline
          aria-label="Add a comment"
          placeholder="Add a comment"
          value={draft.text}
          onChangeText={draft.setText}
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
          style={[
            styles.input,
            draft.text === '' && styles.emptyInput,
            { backgroundColor: colors.surface, borderColor: colors.border },
          ]}
        />
        <View style={styles.action}>
          {draft.isSending ? (
            <ActivityIndicator aria-label="Sending" color={colors.accent} />
          ) : (
            <IconButton
              icon={SendHorizontal}
              label="Send comment"
              color={draft.canSend ? 'accent' : 'textSecondary'}
              disabled={!draft.canSend}
              onPress={draft.sendDraft}
            />
          )}
        </View>
      </View>
      {draft.length >= MIN_COUNTED_LENGTH && (
        <LimitCounter count={draft.length} limit={MAX_COMMENT_LENGTH} />
      )}
      <UnsavedChangesGuard form={draft} onLeave={draft.removeStoredDraft} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', flexDirection: 'row', gap: 2 },
  input: {
    borderRadius: BUTTON_HEIGHT / 2,
    borderWidth: 1,
    maxHeight: 132,
    minHeight: BUTTON_HEIGHT,
    paddingBottom: 12,
    paddingHorizontal: 16,
    paddingTop: 12,
  },
  emptyInput: { height: BUTTON_HEIGHT },
  action: {
    height: BUTTON_HEIGHT,
    justifyContent: 'center',
    marginRight: -10,
    width: MIN_TOUCH_SIZE,
  },
});
