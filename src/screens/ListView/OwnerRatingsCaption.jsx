import { Text } from '../../components/ui/Text';

/** Labels the column of rating rings on another user's `list`. Renders nothing when no entry has a ring. */
export function OwnerRatingsCaption({ list, owner }) {
  const hasRatings = list.entries.some(
    ({ concert, refId }) =>
      concert?.experienceRating ?? list.ownerRatings?.[refId],
  );
  if (!hasRatings) {
    return null;
  }
  return (
    <Text variant="label" color="textSecondary" align="right">
      {owner.displayName}'s ratings
    </Text>
  );
}
