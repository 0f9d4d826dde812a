import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDispatch } from 'react-redux';
import { diaryListProps } from '../../components/history/diaryListProps';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { useSheets } from '../../hooks/useSheets';
import { formatEntryCount, formatMonth } from '../../lib/diary';
import { requestSync } from '../../sync/requestSync';
import { DiaryFilters } from './DiaryFilters';
import { EmptyDiary } from './EmptyDiary';
import { MonthPickerSheet } from './MonthPickerSheet';
import { useDiary } from './useDiary';
import { useMonthScroll } from './useMonthScroll';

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

/** Params: `artistFilter`, optional, the `{ name, year }` of filterArtistEntries. */
export function DiaryScreen({ route }) {
  const dispatch = useDispatch();
  const diary = useDiary(route.params?.artistFilter);
  const { visibleMonth, scrollToMonth, listProps } = useMonthScroll(diary);
  const { openSheet, getSheetProps } = useSheets();
  const isSearching = diary.query !== null;
  const countLabel = formatEntryCount(diary.entryCount);
  const monthLabel = visibleMonth ? formatMonth(visibleMonth) : 'Diary';

  return (
    <Screen
      title={diary.hasHistory && (isSearching ? countLabel : monthLabel)}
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
      toolbar={diary.hasHistory && <DiaryFilters diary={diary} />}
    >
      <ScreenList
        {...diaryListProps}
        {...listProps}
        data={diary.rows}
        onRefresh={() => dispatch(requestSync())}
        header={
          <>
            {!diary.hasHistory && <PageHeading title="Diary" />}
            <OfflineNotice />
            {diary.entryCount > 0 && !isSearching && (
              <Text variant="sectionTitle">{countLabel}</Text>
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
