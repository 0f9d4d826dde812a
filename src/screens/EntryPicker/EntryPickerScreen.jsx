import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SearchField } from '../../components/form/SearchField';
import { Screen } from '../../components/layout/Screen';
import { MissingListScreen } from '../../components/lists/MissingListScreen';
import { Button } from '../../components/ui/Button';
import { useRemoveEntry } from '../../hooks/useRemoveEntry';
import { formatCount, joinDetails } from '../../lib/format';
import { getKindNoun } from '../../lib/lists';
import { selectList } from '../../store/lists';
import { PAGE_GUTTER } from '../../theme/metrics';
import { ConcertOptions } from './ConcertOptions';
import { ItemOptions } from './ItemOptions';
import { VenueEntryOptions } from './VenueEntryOptions';

const OPTIONS_BY_KIND = {
  album: ItemOptions,
  song: ItemOptions,
  artist: ItemOptions,
  concert: ConcertOptions,
  venue: VenueEntryOptions,
};

/** Params: `listId`. */
export function EntryPickerScreen({ navigation, route }) {
  const list = useSelector(state => selectList(state, route.params.listId));
  const [query, setQuery] = useState('');
  const removeEntry = useRemoveEntry();

  if (!list) {
    return <MissingListScreen />;
  }

  const Options = OPTIONS_BY_KIND[list.kind];
  const noun = getKindNoun(list.kind);
  const entryCount = list.entries.length;
  return (
    <Screen
      title={`Add to ${list.title}`}
      dismissal="close"
      footer={
        <Button
          label={joinDetails(
            'Done',
            entryCount > 0 && formatCount(entryCount, noun),
          )}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <View style={styles.search}>
        <SearchField
          label={`Search ${noun}s`}
          value={query}
          onChange={setQuery}
        />
      </View>
      <Options list={list} query={query} onRemove={removeEntry} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: 8, paddingHorizontal: PAGE_GUTTER },
});
