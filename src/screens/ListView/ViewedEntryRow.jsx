import { useSelector } from 'react-redux';
import { EntryRow } from '../../components/lists/EntryRow';
import { RatingRing } from '../../components/ratings/RatingRing';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import { formatRating } from '../../lib/ratings';
import { calculateVenueAverage } from '../../lib/venues';
import { selectVenueConcerts } from '../../store/concerts';
import { selectItemSummary } from '../../store/logs';

/** Returns the viewer's rating of the item or venue of `entry`. */
function selectViewerRating(state, { refId, venue }) {
  return venue
    ? calculateVenueAverage(selectVenueConcerts(state, refId))
    : selectItemSummary(state, refId)?.rating;
}

/** Renders nothing unless the viewer logged the item of `entry` or rated its venue. */
function ViewerRating({ entry }) {
  const rating = useSelector(state => selectViewerRating(state, entry));
  const summary = useSelector(state => selectItemSummary(state, entry.refId));
  if (!rating && !summary) {
    return null;
  }
  return (
    <Text variant="caption" color="accent">
      {rating ? `You: ${formatRating(rating)}` : 'You logged this'}
    </Text>
  );
}

/** The ring is the rating of the list's owner. The user's own list has no `ownerRatings` and no `fromUser`. */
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
      >
        {fromUser && <ViewerRating entry={entry} />}
      </EntryRow>
    </Touchable>
  );
}
