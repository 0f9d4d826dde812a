import MapPin from 'lucide-react-native/icons/map-pin';
import { useVenueSearch } from '../../hooks/useVenueSearch';
import { Section } from '../layout/Section';
import { SearchResults } from '../search/SearchResults';

/** SearchResults for venues. While `query` is blank it lists the user's own venues. */
export function VenueResults({ query, header, ...resultsProps }) {
  const search = useVenueSearch(query);
  const isListingOwnVenues = query.trim() === '' && search.items.length > 0;
  return (
    <SearchResults
      search={search}
      query={query}
      subject="venues"
      kind="venue"
      icon={MapPin}
      header={
        <>
          {header}
          {isListingOwnVenues && <Section title="Your venues" />}
        </>
      }
      {...resultsProps}
    />
  );
}
