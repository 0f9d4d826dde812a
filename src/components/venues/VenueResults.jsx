import MapPin from 'lucide-react-native/icons/map-pin';
import { useVenueSearch } from '../../hooks/useVenueSearch';
import { SearchResults } from '../search/SearchResults';

/** SearchResults for venues. While `query` is blank it lists the user's own venues. */
export function VenueResults({ query, ...resultsProps }) {
  const search = useVenueSearch(query);
  return (
    <SearchResults
      search={search}
      query={query}
      subject="venues"
      icon={MapPin}
      {...resultsProps}
    />
  );
}
