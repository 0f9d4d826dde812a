import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/ui/Divider';
import { Text } from '../../components/ui/Text';
import { joinDetails } from '../../lib/format';
import { NOTICE_MESSAGES } from '../../lib/importMessages';

export function NoticeRow({ notice: { rowNumber, reason, value, isSkipped } }) {
  return (
    <>
      <Divider />
      <View accessible style={styles.row}>
        <Text variant="label" color={isSkipped ? 'danger' : 'warning'}>
          {joinDetails(
            rowNumber && `Row ${rowNumber}`,
            isSkipped ? 'Skipped' : 'Note',
          )}
        </Text>
        <Text variant="rowTitle">{NOTICE_MESSAGES[reason]}</Text>
        {!!value && (
          <Text variant="caption" color="textSecondary">
            “{value}”
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 3, paddingVertical: 11 },
});
