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
const COUNT_LINE_HEIGHT = 16;
const MIN_BAR_LENGTH = 3;
const BAR_OPACITY = 0.4;

function useBarColor(count, isHighlighted) {
  const { colors } = useTheme();
  if (count === 0) {
    return colors.border;
  }
  return isHighlighted
    ? colors.accent
    : applyOpacity(colors.accent, BAR_OPACITY);
}

function VerticalBar({ bar, maxCount, isHighlighted }) {
  const backgroundColor = useBarColor(bar.count, isHighlighted);
  const height = Math.max(
    (MAX_COLUMN_HEIGHT * bar.count) / maxCount,
    MIN_BAR_LENGTH,
  );
  const heightStyle = useAnimatedStyle(() => ({ height: withTiming(height) }));
  return (
    <View style={styles.column}>
      <View style={styles.columnTrack}>
        {bar.count > 0 && (
          <Text
            variant="tag"
            color="textSecondary"
            align="center"
            adjustsFontSizeToFit
            numberOfLines={1}
            style={styles.columnCount}
          >
            {bar.count}
          </Text>
        )}
        <Animated.View
          style={[
            styles.bar,
            styles.columnBar,
            { backgroundColor },
            heightStyle,
          ]}
        />
      </View>
      <Text variant="tag" color="textSecondary" align="center">
        {bar.label}
      </Text>
    </View>
  );
}

function HorizontalBar({ bar, maxCount, isHighlighted }) {
  const backgroundColor = useBarColor(bar.count, isHighlighted);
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
 * A card that charts `bars`, which count `unit`, with `describeMaxBar(maxBar)` beside its
 * title unless bars tie. A screen reader gets the values as text. Renders nothing without counts.
 */
export function BarChart({
  title,
  bars,
  unit,
  describeMaxBar,
  footnote,
  isHorizontal = false,
}) {
  const maxBar = maxBy(bars, 'count');
  if (!maxBar?.count) {
    return null;
  }
  const isTie = bars.some(bar => bar !== maxBar && bar.count === maxBar.count);
  const Bar = isHorizontal ? HorizontalBar : VerticalBar;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {!isTie && describeMaxBar(maxBar)}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={describeBars(bars, unit)}
        style={isHorizontal ? styles.rows : styles.columns}
      >
        {bars.map(bar => (
          <Bar
            key={bar.name}
            bar={bar}
            maxCount={maxBar.count}
            isHighlighted={bar === maxBar && !isTie}
          />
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
  columns: { flexDirection: 'row', marginHorizontal: -2 },
  column: { flex: 1, gap: 5 },
  columnTrack: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    minHeight: MAX_COLUMN_HEIGHT + COUNT_LINE_HEIGHT,
  },
  columnCount: {
    fontSize: 10,
    letterSpacing: -0.3,
    lineHeight: COUNT_LINE_HEIGHT,
  },
  columnBar: { marginHorizontal: 2 },
  rows: { gap: 7 },
  row: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  rowText: { fontVariant: ['tabular-nums'], minWidth: 42 },
  rowTrack: { flex: 1, flexDirection: 'row', height: 16 },
});
