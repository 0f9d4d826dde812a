import { CoverArt } from '../../components/catalog/CoverArt';
import { ConcertRow } from '../../components/concerts/ConcertRow';
import { ItemSummaryRow } from '../../components/history/ItemSummaryRow';
import { TopItemsSection } from '../../components/history/TopItemsSection';
import { ExpandableSection } from '../../components/layout/ExpandableSection';
import { Section } from '../../components/layout/Section';
import { RatingRing } from '../../components/ratings/RatingRing';
import { MediaRow } from '../../components/ui/MediaRow';
import { useOpenVenue } from '../../hooks/useOpenVenue';
import { getVenueCover } from '../../lib/concerts';
import { formatCount, joinDetails } from '../../lib/format';
import { ArtistsSection } from './ArtistsSection';
import { BarChart } from './BarChart';

const TOP_ITEMS_SUBTITLE = 'Most logged, then best rated';

function BestVenueRow({ venue, averageRating, visitCount }) {
  const openVenue = useOpenVenue();
  return (
    <MediaRow
      leading={<CoverArt item={getVenueCover(venue)} size={54} />}
      title={venue.name}
      subtitle={joinDetails(venue.city, formatCount(visitCount, 'visit'))}
      trailing={<RatingRing rating={averageRating} size={44} />}
      onPress={() => openVenue(venue)}
    />
  );
}

/** The top artists, items, decades and concerts of `stats`, the result of calculateStats for `year`. */
export function StatsRankings({ stats, year }) {
  return (
    <>
      <ArtistsSection
        title="Most logged artists"
        ranking={stats.topArtists}
        year={year}
        unit="log"
      />
      <TopItemsSection
        title="Top albums"
        subtitle={TOP_ITEMS_SUBTITLE}
        summaries={stats.topAlbums}
      />
      <ExpandableSection
        title="Top songs"
        subtitle={TOP_ITEMS_SUBTITLE}
        rows={stats.topSongs}
        renderRow={summary => <ItemSummaryRow summary={summary} />}
      />
      <BarChart
        title="Decades"
        bars={stats.decadeBars}
        unit="log"
        describeMaxBar={({ name }) => `Most from the ${name}`}
        isHorizontal
      />
      {stats.bestConcert && (
        <Section title="Best show">
          <ConcertRow concert={stats.bestConcert} />
        </Section>
      )}
      {stats.bestVenue && (
        <Section title="Best venue">
          <BestVenueRow {...stats.bestVenue} />
        </Section>
      )}
      <ArtistsSection
        title="Most seen live"
        ranking={stats.mostSeenArtists}
        year={year}
        unit="show"
      />
    </>
  );
}
