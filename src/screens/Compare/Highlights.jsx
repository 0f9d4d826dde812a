import { StyleSheet, View } from 'react-native';
import { CoverRail, CoverTile } from '../../components/catalog/CoverRail';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/ui/Text';
import { joinDetails } from '../../lib/format';
import { SECTION_GAP } from '../../theme/metrics';
import { RatingGap, RatingGapLegend } from './RatingGap';
import { RatingPairRow } from './RatingPairRow';
import { RecommendationTile } from './RecommendationTile';

/** A section title with `children` that say whose ratings the rows show. */
function RatingsHeading({ title, children }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="sectionTitle">
        {title}
      </Text>
      {children}
    </View>
  );
}

function hasAdjacentRatings({ viewerRating, otherRating }) {
  return Math.abs(viewerRating - otherRating) === 1;
}

function Disagreements({ pairs, user }) {
  if (pairs.length === 0) {
    return null;
  }
  const title = pairs.every(hasAdjacentRatings)
    ? 'Only a point apart'
    : 'Where you differ most';
  return (
    <View>
      <RatingsHeading title={title}>
        <RatingGapLegend user={user} />
      </RatingsHeading>
      {pairs.map(pair => (
        <RatingPairRow key={pair.item.id} pair={pair} user={user}>
          <RatingGap pair={pair} />
        </RatingPairRow>
      ))}
    </View>
  );
}

function ItemRailSection({ rows, renderTile, ...sectionProps }) {
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section {...sectionProps}>
      <CoverRail>{rows.map(renderTile)}</CoverRail>
    </Section>
  );
}

/** The sections between the taste match and the rows of common items. */
export function Highlights({ comparison }) {
  const { user, disagreements, commonFavorites, recommendations, commonCount } =
    comparison;
  return (
    <View style={styles.sections}>
      <Disagreements pairs={disagreements} user={user} />
      <ItemRailSection
        title="You both love"
        subtitle="A 9 or 10 from each of you"
        rows={commonFavorites}
        renderTile={({ item }) => <CoverTile key={item.id} item={item} />}
      />
      <ItemRailSection
        title="Try next"
        subtitle={`${user.displayName}'s 9s and 10s, new to you`}
        rows={recommendations}
        renderTile={({ item }) => (
          <RecommendationTile key={item.id} item={item} user={user} />
        )}
      />
      {commonCount > 0 && (
        <RatingsHeading title="You both rated">
          <Text variant="label" color="textSecondary" numberOfLines={1}>
            {joinDetails('You', user.displayName)}
          </Text>
        </RatingsHeading>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SECTION_GAP, paddingTop: 10 },
  heading: {
    alignItems: 'center',
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: 4,
  },
});
