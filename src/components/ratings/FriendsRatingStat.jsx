import { formatCount } from '../../lib/format';
import { RatingStat } from '../ui/StatCard';

/** `detail` is a CatalogItemDetail or a VenueDetail, and undefined until it loads. */
export function FriendsRatingStat({ detail, onPress }) {
  const ratingCount = detail?.friendsRatingCount;
  return (
    <RatingStat
      label={ratingCount ? formatCount(ratingCount, 'friend') : 'Friends'}
      rating={detail?.friendsAverageRating}
      onPress={ratingCount ? onPress : undefined}
    />
  );
}
