import { StyleSheet, View } from 'react-native';
import { Button } from '../components/ui/Button';
import { Sheet } from '../components/ui/Sheet';

/** Asks before a destructive action. Either answer closes the sheet. */
export function ConfirmationSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  ...sheetProps
}) {
  function confirmAction() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <View style={styles.buttons}>
        <Button variant="danger" label={confirmLabel} onPress={confirmAction} />
        <Button variant="outline" label={cancelLabel} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 10, marginTop: 6 },
});
