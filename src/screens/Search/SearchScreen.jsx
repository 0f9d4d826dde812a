import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { CatalogResults } from '../../components/catalog/CatalogResults';
import { LoggableItemRow } from '../../components/catalog/LoggableItemRow';
import { SearchInput } from '../../components/form/SearchField';
import { TabScreen } from '../../components/layout/TabScreen';
import { ChipTabs } from '../../components/ui/ChipTabs';
import { ITEM_KIND_OPTIONS } from '../../lib/items';
import { searchRecorded } from '../../store/recentSearchesSlice';
import { RecentSearches } from './RecentSearches';

export function SearchScreen({ navigation }) {
  const dispatch = useDispatch();
  const [search, setSearch] = useState({ query: '', kind: 'album' });

  function recordSearch() {
    Keyboard.dismiss();
    const query = search.query.trim();
    if (query !== '') {
      dispatch(searchRecorded({ ...search, query }));
    }
  }

  return (
    <TabScreen
      barContent={
        <SearchInput
          label={`Search ${search.kind}s`}
          value={search.query}
          onChange={query => setSearch({ ...search, query })}
          onSubmitEditing={recordSearch}
        />
      }
    >
      <CatalogResults
        {...search}
        header={
          <ChipTabs
            options={ITEM_KIND_OPTIONS}
            value={search.kind}
            onChange={kind => setSearch({ ...search, kind })}
          />
        }
        idleContent={<RecentSearches onSelect={setSearch} />}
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
    </TabScreen>
  );
}
