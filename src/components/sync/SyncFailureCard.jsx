import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useSheets } from '../../hooks/useSheets';
import { getErrorMessage } from '../../lib/errorMessages';
import { ConfirmationSheet } from '../../overlays/ConfirmationSheet';
import { failedMutationsDiscarded } from '../../sync/queueSlice';
import { retryChange } from '../../sync/requestSync';
import { selectSyncFailure } from '../../sync/selectors';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** Says why the server refused a change to the row. Renders nothing when it refused none. */
export function SyncFailureCard({ rowId, onEdit, onDiscarded }) {
  const dispatch = useDispatch();
  const failure = useSelector(state => selectSyncFailure(state, rowId));
  const { openSheet, getSheetProps } = useSheets();

  function discardChange() {
    dispatch(failedMutationsDiscarded(rowId));
    onDiscarded?.();
  }

  if (!failure) {
    return null;
  }
  return (
    <Card background="accentSurface" style={styles.card}>
      <Text variant="cardTitle" color="danger">
        Not saved to your account
      </Text>
      <Text>{getErrorMessage(failure)}</Text>
      <View style={styles.actions}>
        {onEdit && <Button isCompact label="Edit" onPress={onEdit} />}
        <Button
          isCompact
          variant="outline"
          label="Retry"
          onPress={() => dispatch(retryChange(rowId))}
        />
        <Button
          isCompact
          variant="outline"
          label="Discard"
          onPress={() => openSheet('discard')}
        />
      </View>
      <ConfirmationSheet
        {...getSheetProps('discard')}
        title="Discard this change?"
        message="It's only on this phone. Anything unsaved that depends on it goes too."
        confirmLabel="Discard change"
        onConfirm={discardChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  actions: {
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: 4,
  },
});
