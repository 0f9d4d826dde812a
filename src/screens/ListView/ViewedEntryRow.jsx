import { useSelector } from 'react-redux';
import { EntryRow } from '../../components/lists/EntryRow';
import { RatingRing } from '../../components/ratings/RatingRing';
import { Touchable } from '../../components/ui/Touchable';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import { calculateVenueAverage } from '../../lib/venues';
import { selectVenueConcerts } from '../../store/concerts';
import { selectItemSummary } from '../../store/logs';

/** Returns the viewer's rating of the item or venue of `entry`. */
function selectViewerRating(state, { refId, venue }) {
  return venue
    ? calculateVenueAverage(selectVenueConcerts(state, refId))
    : selectItemSummary(state, refId)?.rating;
}

/** Shows the rating of the list's owner. The user's own list has no `ownerRatings`. */
export function ViewedEntryRow({ entry, ownerRatings, fromUser }) {
  const openEntry = useOpenEntry(fromUser);
  const ownerRating = useSelector(state =>
    ownerRatings ? ownerRatings[entry.refId] : selectViewerRating(state, entry),
  );
  const rating = entry.concert?.experienceRating ?? ownerRating;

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
