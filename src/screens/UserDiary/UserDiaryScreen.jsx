import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useGetDiaryInfiniteQuery } from '../../api/diary';
import { FIRST_PAGE_ONLY } from '../../api/pagination';
import { diaryListProps } from '../../components/history/diaryListProps';
import { DIARY_KIND_FILTERS } from '../../components/history/kindFilters';
import { PagedList } from '../../components/layout/PagedList';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { Button } from '../../components/ui/Button';
import { ChipTabs } from '../../components/ui/ChipTabs';
import {
  buildDiaryRows,
  createConcertEntry,
  createLogEntry,
} from '../../lib/diary';

function buildRows(items) {
  return buildDiaryRows(
    items.map(({ log, concert }) =>
      log ? createLogEntry(log) : createConcertEntry(concert),
    ),
  );
}

/** Params: `userId` and `displayName`. */
export function UserDiaryScreen({ route }) {
  const { userId, displayName } = route.params;
  const [kind, setKind] = useState(null);
  const query = useGetDiaryInfiniteQuery({ userId, kind }, FIRST_PAGE_ONLY);

  return (
    <Screen>
      <PagedList
        {...diaryListProps}
        query={query}
        buildRows={buildRows}
        subject="diary"
        header={
          <>
            <PageHeading title={`${displayName}'s diary`} />
            <ChipTabs
              options={DIARY_KIND_FILTERS}
              value={kind}
              onChange={setKind}
            />
          </>
        }
        empty={
          <EmptyState
            icon={CalendarDays}
            title="Nothing here yet"
            message={`What ${displayName} logs and lets you see will show up here.`}
          >
            {kind !== null && (
              <Button
                variant="outline"
                label="Show everything"
                onPress={() => setKind(null)}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
