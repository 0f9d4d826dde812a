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
    <View
      accessible
      aria-label={`${label} ${value ?? 'none'}`}
      style={styles.total}
    >
      <Text variant="sectionTitle">{value ?? '–'}</Text>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
    </View>
  );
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
        <Total label="Logs" value={formatNumber(stats.logCount)} />
        <Total label="Artists" value={formatNumber(stats.artistCount)} />
        <Total label="Shows" value={formatNumber(stats.concertCount)} />
        <Total
          label="Average"
          value={averageRating && formatRating(averageRating)}
        />
      </Card>
      <BarChart
        title="Month by month"
        bars={stats.monthBars}
        unit="log"
        describePeak={({ name, count }) =>
          `Most in ${name}: ${formatNumber(count)}`
        }
        footnote={
          undatedLogCount > 0 &&
          `Leaves out ${formatCount(undatedLogCount, 'undated log')}.`
        }
      />
      <BarChart
        title="How you rate"
        bars={stats.ratingBars}
        unit="item"
        describePeak={({ label }) => `Mostly ${label}s`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 10 },
  totals: { borderWidth: 0, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  total: { alignItems: 'center', flexGrow: 1 },
});
