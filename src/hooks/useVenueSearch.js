import uniqBy from 'lodash/uniqBy';
import { useSelector } from 'react-redux';
import { useSearchVenuesQuery } from '../api/venues';
import { filterVenues } from '../lib/venues';
import { selectLocalVenues } from '../store/venues';
import { useRemoteSearch } from './useRemoteSearch';

/** Returns the user's own matching venues, then those of the API. A blank `query` matches all of their own. */
export function useVenueSearch(query) {
  const {
    items: remoteVenues,
    isPending,
    isLocal,
  } = useRemoteSearch(useSearchVenuesQuery, { query });
  const localVenues = useSelector(selectLocalVenues);
  const items = uniqBy(
    [...filterVenues(localVenues, query), ...remoteVenues],
    'id',
  );
  return { items, isLoading: isPending && items.length === 0, isLocal };
}
