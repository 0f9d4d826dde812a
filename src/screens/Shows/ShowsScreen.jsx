import uniqBy from 'lodash/uniqBy';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ConcertRow } from '../../components/concerts/ConcertRow';
import { TicketsSkeleton } from '../../components/concerts/TicketsSkeleton';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { OwnRowsFallback } from '../../components/states/OwnRowsFallback';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { groupConcertsByYear } from '../../lib/concerts';
import { formatCount, joinDetails } from '../../lib/format';
import { selectConcerts } from '../../store/concerts';
import { requestSync } from '../../sync/requestSync';

function buildRows(allConcerts) {
  return groupConcertsByYear(allConcerts).flatMap(({ year, concerts }) => [
    { type: 'year', id: year, year, concertCount: concerts.length },
    ...concerts.map(concert => ({ type: 'concert', id: concert.id, concert })),
  ]);
}

function describeTotals(concerts) {
  return joinDetails(
    formatCount(concerts.length, 'show'),
    formatCount(uniqBy(concerts, 'venueId').length, 'venue'),
  );
}

function renderRow({ item: row }) {
  if (row.type === 'concert') {
    return <ConcertRow concert={row.concert} />;
  }
  return (
    <View style={styles.year}>
      <Text role="heading" variant="sectionTitle">
        {row.year}
      </Text>
      <Text variant="label" color="textSecondary">
        {formatCount(row.concertCount, 'show')}
      </Text>
    </View>
  );
}

export function ShowsScreen({ navigation }) {
  const dispatch = useDispatch();
  const concerts = useSelector(selectConcerts);
  const rows = useMemo(() => buildRows(concerts), [concerts]);
  const openEditor = () => navigation.push('ConcertEditor');

  return (
    <Screen
      actions={
        <IconButton icon={Plus} label="Log a show" onPress={openEditor} />
      }
    >
      <ScreenList
        data={rows}
        getItemType={row => row.type}
        renderItem={renderRow}
        onRefresh={() => dispatch(requestSync())}
        header={
          <>
            <PageHeading
              overline={concerts.length > 0 && describeTotals(concerts)}
              title="Shows"
            />
            <OfflineNotice />
          </>
        }
        empty={
          <OwnRowsFallback skeleton={<TicketsSkeleton />}>
            <EmptyState
              icon={Ticket}
              title="No shows yet"
              message="Start with last night, or with the first one you ever saw."
            >
              <Button label="Log your first show" onPress={openEditor} />
            </EmptyState>
          </OwnRowsFallback>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  year: {
    alignItems: 'baseline',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingBottom: 3,
    paddingTop: 14,
  },
});
