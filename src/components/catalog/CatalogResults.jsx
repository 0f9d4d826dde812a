import Disc3 from 'lucide-react-native/icons/disc-3';
import { useCatalogSearch } from '../../hooks/useCatalogSearch';
import { SearchResults } from '../search/SearchResults';

/** SearchResults for the catalog items of one `kind`. */
export function CatalogResults({ query, kind, ...resultsProps }) {
  const search = useCatalogSearch({ query, kind });
  return (
    <SearchResults
      search={search}
      query={query}
      subject="music"
      kind={kind}
      icon={Disc3}
      hasRoundCovers={kind === 'artist'}
      {...resultsProps}
    />
  );
}
