import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { formatCount, formatNumber } from '../../lib/format';
import { formatRating } from '../../lib/ratings';
import { radii } from '../../theme/metrics';
import { BarChart } from './BarChart';

const SKELETON_HEIGHTS = [74, 160, 160];

function Total({ label, value }) {
  return (
    <View accessible aria-label={`${label} ${value}`} style={styles.total}>
      <Text variant="sectionTitle">{value}</Text>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

function CountTotal({ noun, count }) {
  return (
    <Total
      label={count === 1 ? noun : `${noun}s`}
      value={formatNumber(count)}
    />
  );
}

function describeMaxMonth({ name }) {
  return `Most in ${name}`;
}

export function StatsSkeleton() {
  return (
    <Skeleton style={styles.cards}>
      {SKELETON_HEIGHTS.map((height, index) => (
        <SkeletonBlock key={index} height={height} borderRadius={radii.card} />
      ))}
    </Skeleton>
  );
}

/** The totals and the charts of `stats`, the result of calculateStats. */
export function StatsOverview({ stats }) {
  const { averageRating, undatedLogCount } = stats;
  return (
    <View style={styles.cards}>
      <Card background="accentSurface" style={styles.totals}>
        <CountTotal noun="Log" count={stats.logCount} />
        <CountTotal noun="Artist" count={stats.artistCount} />
        <CountTotal noun="Show" count={stats.concertCount} />
        {averageRating !== null && (
          <Total label="Average" value={formatRating(averageRating)} />
        )}
      </Card>
      <BarChart
        title="Logs by month"
        bars={stats.monthBars}
        unit="log"
        describeMaxBar={describeMaxMonth}
        footnote={
          undatedLogCount > 0 &&
          `Leaves out ${formatCount(undatedLogCount, 'undated log')}.`
        }
      />
      <BarChart
        title="How you rate music"
        bars={stats.ratingBars}
        unit="item"
        describeMaxBar={({ label }) => `Most often ${label}`}
      />
      <BarChart
        title="Shows by month"
        bars={stats.concertMonthBars}
        unit="show"
        describeMaxBar={describeMaxMonth}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 10 },
  totals: { borderWidth: 0, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  total: { alignItems: 'center', flexGrow: 1 },
});
