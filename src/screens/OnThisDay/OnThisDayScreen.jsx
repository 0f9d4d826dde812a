import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { diaryListProps } from '../../components/history/diaryListProps';
import { EmptyHistory } from '../../components/history/EmptyHistory';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../lib/dates';
import { buildDiaryRows } from '../../lib/diary';
import { selectAnniversaryEntries } from '../../store/history';

export function OnThisDayScreen() {
  const today = useToday();
  const entries = useSelector(state => selectAnniversaryEntries(state, today));
  const rows = useMemo(() => buildDiaryRows(entries), [entries]);

  return (
    <Screen>
      <ScreenList
        {...diaryListProps}
        data={rows}
        header={
          <PageHeading
            overline={formatDate(today, 'd MMMM')}
            title="On this day"
          />
        }
        empty={
          <EmptyHistory
            icon={CalendarDays}
            title="Nothing from this day yet"
            message="Log something today and it will be here next year."
          />
        }
      />
    </Screen>
  );
}
