import { CoverRail, CoverTile } from '../../components/catalog/CoverRail';
import { Section } from '../../components/layout/Section';
import { Tag } from '../../components/ui/Tag';
import { Text } from '../../components/ui/Text';
import { formatCount } from '../../lib/format';
import { formatRating, getRatingColor } from '../../lib/ratings';
import { TrendingSkeleton } from './FeedSkeletons';

function TrendingTile({
  trendingItem: { item, logCount, averageRating, isLowRated },
}) {
  const average = averageRating && (
    <>
      <Text variant="control" color={getRatingColor(averageRating)}>
        {formatRating(averageRating)}
      </Text>
      {' · '}
    </>
  );
  return (
    <CoverTile
      item={item}
      caption={
        <>
          {average}
          {formatCount(logCount, 'log')}
        </>
      }
      tag={
        isLowRated && <Tag label="Skip" color="onAccent" background="danger" />
      }
    />
  );
}

/** Renders nothing when friends logged nothing in the last 7 days, or when `query` failed without a cached response. */
export function Trending({ query }) {
  if (query.isLoading) {
    return <TrendingSkeleton />;
  }
  const trendingItems = query.currentData?.items ?? [];
  if (trendingItems.length === 0) {
    return null;
  }
  return (
    <Section title="Trending among friends" subtitle="Last 7 days">
      <CoverRail>
        {trendingItems.map(trendingItem => (
          <TrendingTile
            key={trendingItem.item.id}
            trendingItem={trendingItem}
          />
        ))}
      </CoverRail>
    </Section>
  );
}
