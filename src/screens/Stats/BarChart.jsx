import maxBy from 'lodash/maxBy';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { formatNumber } from '../../lib/format';
import { describeBars } from '../../lib/stats';
import { applyOpacity } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

const MAX_COLUMN_HEIGHT = 76;
const MIN_BAR_LENGTH = 3;
const BAR_OPACITY = 0.4;

function useBarColor(count, maxCount) {
  const { colors } = useTheme();
  if (count === 0) {
    return colors.border;
  }
  return count === maxCount
    ? colors.accent
    : applyOpacity(colors.accent, BAR_OPACITY);
}

function VerticalBar({ bar, maxCount }) {
  const backgroundColor = useBarColor(bar.count, maxCount);
  const height = Math.max(
    (MAX_COLUMN_HEIGHT * bar.count) / maxCount,
    MIN_BAR_LENGTH,
  );
  const heightStyle = useAnimatedStyle(() => ({ height: withTiming(height) }));
  return (
    <View style={styles.column}>
      <View style={styles.columnTrack}>
        <Animated.View style={[styles.bar, { backgroundColor }, heightStyle]} />
      </View>
      <Text variant="tag" color="textSecondary" align="center">
        {bar.label}
      </Text>
    </View>
  );
}

function HorizontalBar({ bar, maxCount }) {
  const backgroundColor = useBarColor(bar.count, maxCount);
  const width = `${(100 * bar.count) / maxCount}%`;
  return (
    <View style={styles.row}>
      <Text variant="control" style={styles.rowText}>
        {bar.label}
      </Text>
      <View style={styles.rowTrack}>
        <View style={[styles.bar, { backgroundColor, width }]} />
      </View>
      <Text
        variant="caption"
        color="textSecondary"
        align="right"
        style={styles.rowText}
      >
        {formatNumber(bar.count)}
      </Text>
    </View>
  );
}

/**
 * A card that charts `bars`, which count `unit`, with `describePeak(highestBar)` beside its
 * title unless bars tie. A screen reader gets the values as text. Renders nothing without counts.
 */
export function BarChart({
  title,
  bars,
  unit,
  describePeak,
  footnote,
  isHorizontal = false,
}) {
  const peak = maxBy(bars, 'count');
  if (!peak?.count) {
    return null;
  }
  const isTie = bars.some(bar => bar !== peak && bar.count === peak.count);
  const Bar = isHorizontal ? HorizontalBar : VerticalBar;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {!isTie && describePeak(peak)}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={describeBars(bars, unit)}
        style={isHorizontal ? styles.rows : styles.columns}
      >
        {bars.map(bar => (
          <Bar key={bar.name} bar={bar} maxCount={peak.count} />
        ))}
      </View>
      {!!footnote && (
        <Text variant="caption" color="textSecondary">
          {footnote}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  heading: {
    alignItems: 'baseline',
    columnGap: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  bar: { borderRadius: 5, minWidth: MIN_BAR_LENGTH },
  columns: { flexDirection: 'row', gap: 4 },
  column: { flex: 1, gap: 5 },
  columnTrack: { height: MAX_COLUMN_HEIGHT, justifyContent: 'flex-end' },
  rows: { gap: 7 },
  row: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  rowText: { fontVariant: ['tabular-nums'], minWidth: 42 },
  rowTrack: { flex: 1, flexDirection: 'row', height: 16 },
});
