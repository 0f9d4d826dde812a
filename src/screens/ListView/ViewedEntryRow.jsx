import { useSelector } from 'react-redux';
import { EntryRow } from '../../components/lists/EntryRow';
import { RatingRing } from '../../components/ratings/RatingRing';
import { Touchable } from '../../components/ui/Touchable';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import { calculateVenueAverage } from '../../lib/venues';
import { selectVenueConcerts } from '../../store/concerts';
import { selectItemSummary } from '../../store/logs';

/** Returns the viewer's rating of the item or venue of `entry`. */
export function selectViewerRating(state, { refId, venue }) {
  return venue
    ? calculateVenueAverage(selectVenueConcerts(state, refId))
    : selectItemSummary(state, refId)?.rating;
}

export function ViewedEntryRow({ entry }) {
  const openEntry = useOpenEntry();
  const viewerRating = useSelector(state => selectViewerRating(state, entry));
  const rating = entry.concert?.experienceRating ?? viewerRating;

  if (entry.refId === null) {
    return <EntryRow entry={entry} />;
  }
  return (
    <Touchable onPress={() => openEntry(entry)}>
      <EntryRow
        entry={entry}
        trailing={rating && <RatingRing rating={rating} />}
      />
    </Touchable>
  );
}
