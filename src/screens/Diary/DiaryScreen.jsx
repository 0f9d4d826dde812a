import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { SearchField } from '../../components/form/SearchField';
import { diaryListProps } from '../../components/history/diaryListProps';
import { DIARY_KIND_FILTERS } from '../../components/history/kindFilters';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { Button } from '../../components/ui/Button';
import { ChipTabs } from '../../components/ui/ChipTabs';
import { IconButton } from '../../components/ui/IconButton';
import { TextLink } from '../../components/ui/TextLink';
import { useSheets } from '../../hooks/useSheets';
import { formatEntryCount, formatMonth } from '../../lib/diary';
import { requestSync } from '../../sync/requestSync';
import { PAGE_GUTTER } from '../../theme/metrics';
import { EmptyDiary } from './EmptyDiary';
import { MonthPickerSheet } from './MonthPickerSheet';
import { useDiary } from './useDiary';
import { useMonthScroll } from './useMonthScroll';

function SearchBar({ query, onChange }) {
  return (
    <View style={styles.searchBar}>
      <View style={styles.searchField}>
        <SearchField
          label="Search your diary"
          autoFocus={query === ''}
          value={query}
          onChange={onChange}
        />
      </View>
      <TextLink label="Cancel" onPress={() => onChange(null)} />
    </View>
  );
}

function NoMatches({ onClear }) {
  return (
    <EmptyState
      icon={SearchX}
      title="No entries match"
      message="Try another kind, or a title, an artist, a venue or words from a review."
    >
      <Button variant="outline" label="Show everything" onPress={onClear} />
    </EmptyState>
  );
}

/** Params: `query`, optionally, to open with a search. */
export function DiaryScreen({ route }) {
  const dispatch = useDispatch();
  const diary = useDiary(route.params?.query);
  const { visibleMonth, scrollToMonth, listProps } = useMonthScroll(diary);
  const { openSheet, getSheetProps } = useSheets();
  const isSearching = diary.query !== null;
  const countLabel = diary.hasHistory && formatEntryCount(diary.entryCount);
  const monthLabel = visibleMonth && formatMonth(visibleMonth);

  return (
    <Screen
      title={isSearching ? countLabel : monthLabel}
      actions={
        <>
          {diary.hasHistory && !isSearching && (
            <IconButton
              icon={Search}
              label="Search diary"
              onPress={() => diary.setQuery('')}
            />
          )}
          {diary.entryCount > 0 && (
            <IconButton
              icon={CalendarDays}
              label="Jump to a month"
              onPress={() => openSheet('month')}
            />
          )}
        </>
      }
    >
      {isSearching && (
        <SearchBar query={diary.query} onChange={diary.setQuery} />
      )}
      <ScreenList
        {...diaryListProps}
        {...listProps}
        data={diary.rows}
        onRefresh={() => dispatch(requestSync())}
        header={
          <>
            {!isSearching && (
              <PageHeading overline={countLabel} title="Diary" />
            )}
            <OfflineNotice />
            {diary.hasHistory && (
              <ChipTabs
                options={DIARY_KIND_FILTERS}
                value={diary.kind}
                onChange={diary.setKind}
              />
            )}
          </>
        }
        empty={
          diary.hasHistory ? (
            <NoMatches onClear={diary.clearFilters} />
          ) : (
            <EmptyDiary />
          )
        }
      />
      <MonthPickerSheet
        {...getSheetProps('month')}
        rows={diary.rows}
        visibleMonth={visibleMonth}
        onSelect={scrollToMonth}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 14,
    paddingBottom: 4,
    paddingHorizontal: PAGE_GUTTER,
  },
  searchField: { flex: 1 },
});
