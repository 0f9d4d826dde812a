import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { OnRepeatTag } from '../../components/logs/OnRepeatTag';
import { TextLink } from '../../components/ui/TextLink';
import { useClearOnRepeat } from '../../hooks/useClearOnRepeat';
import { selectItemSummary } from '../../store/logs';

/** Renders nothing unless the item is on repeat. */
export function OnRepeatStatus({ itemId }) {
  const clearOnRepeat = useClearOnRepeat();
  const latestLog = useSelector(
    state => selectItemSummary(state, itemId)?.latestLog,
  );

  if (!latestLog?.onRepeat) {
    return null;
  }
  return (
    <View style={styles.status}>
      <OnRepeatTag />
      <TextLink
        label="Take off repeat"
        onPress={() => clearOnRepeat(latestLog.item)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 12,
    justifyContent: 'space-between',
  },
});
