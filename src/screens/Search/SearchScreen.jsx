import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { CatalogResults } from '../../components/catalog/CatalogResults';
import { LoggableItemRow } from '../../components/catalog/LoggableItemRow';
import { SearchInput } from '../../components/form/SearchField';
import { TabScreen } from '../../components/layout/TabScreen';
import { ChipTabs } from '../../components/ui/ChipTabs';
import { useOpenVenue } from '../../hooks/useOpenVenue';
import { ITEM_KIND_OPTIONS } from '../../lib/items';
import { searchRecorded } from '../../store/recentSearchesSlice';
import { OtherKindButtons } from './OtherKindButtons';
import { RecentSearches } from './RecentSearches';
import { VenueOptions } from './VenueOptions';

const INITIAL_SEARCH = { query: '', kind: 'album' };
const KIND_OPTIONS = [...ITEM_KIND_OPTIONS, { value: 'venue', label: 'Venue' }];

/** Params: `focusRequestedAt`, optional. Each new value starts a music search with the field focused. */
export function SearchScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const openVenue = useOpenVenue();
  const inputRef = useRef(null);
  const [search, setSearch] = useState(INITIAL_SEARCH);
  const focusRequestedAt = route.params?.focusRequestedAt;

  useEffect(() => {
    if (focusRequestedAt) {
      setSearch(INITIAL_SEARCH);
      inputRef.current.focus();
    }
  }, [focusRequestedAt]);

  function setKind(kind) {
    setSearch({ ...search, kind });
  }

  function recordSearch() {
    Keyboard.dismiss();
    const query = search.query.trim();
    if (query !== '') {
      dispatch(searchRecorded({ ...search, query }));
    }
  }

  function selectVenue(venue) {
    recordSearch();
    openVenue(venue);
  }

  const kindTabs = (
    <ChipTabs options={KIND_OPTIONS} value={search.kind} onChange={setKind} />
  );

  return (
    <TabScreen
      barContent={
        <SearchInput
          ref={inputRef}
          label={`Search ${search.kind}s`}
          value={search.query}
          onChange={query => setSearch({ ...search, query })}
          onSubmitEditing={recordSearch}
        />
      }
    >
      {search.kind === 'venue' ? (
        <VenueOptions
          query={search.query}
          header={kindTabs}
          onSelect={selectVenue}
        />
      ) : (
        <CatalogResults
          {...search}
          header={kindTabs}
          idleContent={<RecentSearches onSelect={setSearch} />}
          noResultsActions={
            <OtherKindButtons currentKind={search.kind} onSelect={setKind} />
          }
          renderItem={({ item }) => (
            <LoggableItemRow item={item} onSelect={recordSearch} />
          )}
          onAddItem={() =>
            navigation.push('NewItem', {
              kind: search.kind,
              title: search.query.trim(),
            })
          }
        />
      )}
    </TabScreen>
  );
}
