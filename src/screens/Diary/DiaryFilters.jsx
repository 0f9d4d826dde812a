import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../components/form/SearchField';
import { DIARY_KIND_FILTERS } from '../../components/history/kindFilters';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { ChipTabs } from '../../components/ui/ChipTabs';
import { TextLink } from '../../components/ui/TextLink';
import { joinDetails } from '../../lib/format';
import { PAGE_GUTTER } from '../../theme/metrics';

function SearchBar({ query, onChange }) {
  return (
    <View style={styles.searchBar}>
      <View style={styles.searchField}>
        <SearchField
          label="Search your diary"
          autoFocus
          value={query}
          onChange={onChange}
        />
      </View>
      <TextLink label="Cancel" onPress={() => onChange(null)} />
    </View>
  );
}

function ArtistChip({ name, year, onRemove }) {
  const label = joinDetails(name, year);
  return (
    <ChipGroup>
      <Chip
        isSelected
        label={label}
        aria-label={`Remove filter ${label}`}
        trailingIcon={X}
        onPress={onRemove}
      />
    </ChipGroup>
  );
}

/** The controls that stay above the rows of `diary`, the result of useDiary. */
export function DiaryFilters({ diary }) {
  return (
    <View style={styles.filters}>
      {diary.query !== null && (
        <SearchBar query={diary.query} onChange={diary.setQuery} />
      )}
      {diary.artistFilter && (
        <ArtistChip
          {...diary.artistFilter}
          onRemove={diary.clearArtistFilter}
        />
      )}
      <ChipTabs
        options={DIARY_KIND_FILTERS}
        value={diary.kind}
        onChange={diary.setKind}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 4, paddingBottom: 4, paddingHorizontal: PAGE_GUTTER },
  searchBar: { alignItems: 'center', flexDirection: 'row', gap: 14 },
  searchField: { flex: 1 },
});
