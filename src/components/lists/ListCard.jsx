import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { describeList } from '../../lib/lists';
import { getVisibilityOption } from '../form/visibilityOptions';
import { SyncBadge } from '../sync/SyncBadge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { CoverStack } from './CoverStack';

const MAX_COVER_SIZE = 64;
const COVER_WIDTH_RATIO = 0.165;

/** Shows the ListSummary `list` of any user. summarizeList converts a list from the store. */
export function ListCard({ list, onPress }) {
  const { width } = useWindowDimensions();
  const visibility = getVisibilityOption(list.visibility);
  return (
    <Card onPress={onPress} style={styles.card}>
      <CoverStack
        list={list}
        size={Math.min(width * COVER_WIDTH_RATIO, MAX_COVER_SIZE)}
      />
      <View style={styles.text}>
        <Text variant="cardTitle" numberOfLines={2}>
          {list.title}
        </Text>
        <View style={styles.details}>
          <View role="img" aria-label={visibility.label}>
            <Icon icon={visibility.icon} size={13} color="textSecondary" />
          </View>
          <Text variant="caption" color="textSecondary" style={styles.text}>
            {describeList(list)}
          </Text>
        </View>
        <SyncBadge rowId={list.id} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 14,
    marginVertical: 5,
  },
  text: { flex: 1, gap: 3 },
  details: { alignItems: 'center', flexDirection: 'row', gap: 5 },
});
