import { getVenueCover } from '../../lib/concerts';
import { ItemRow } from '../catalog/ItemRow';

/** A MediaRow for a venue. */
export function VenueRow({ venue, ...rowProps }) {
  return (
    <ItemRow item={getVenueCover(venue)} subtitle={venue.city} {...rowProps} />
  );
}
