import ListPlus from 'lucide-react-native/icons/list-plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { StyleSheet, View } from 'react-native';
import { ConcertRow } from '../../components/concerts/ConcertRow';
import { TicketsSkeleton } from '../../components/concerts/TicketsSkeleton';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { Section } from '../../components/layout/Section';
import { FriendsRatingStat } from '../../components/ratings/FriendsRatingStat';
import { ReportMenuButton } from '../../components/reports/ReportMenuButton';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { OwnRowsFallback } from '../../components/states/OwnRowsFallback';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { SyncFailureCard } from '../../components/sync/SyncFailureCard';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { CountStat, RatingStat, StatCard } from '../../components/ui/StatCard';
import { useSheets } from '../../hooks/useSheets';
import { describeVisit } from '../../lib/concerts';
import { getDateYear } from '../../lib/dates';
import { joinDetails } from '../../lib/format';
import { calculateVenueAverage } from '../../lib/venues';
import { AddToListSheet } from '../../overlays/AddToListSheet';
import { useVenueDetail } from './useVenueDetail';

function renderConcert({ item: concert }) {
  return <ConcertRow concert={concert} description={describeVisit(concert)} />;
}

/** Params: `venueId`, and `venue` when the caller has it. */
export function VenueDetailScreen({ navigation, route }) {
  const { venue, concerts, query } = useVenueDetail(route.params);
  const { openSheet, getSheetProps } = useSheets();

  if (!venue) {
    return (
      <QueryFallbackScreen
        query={query}
        subject="venue"
        skeleton={<TicketsSkeleton />}
      />
    );
  }

  const firstConcert = concerts.at(-1);
  const header = (
    <View style={styles.header}>
      <PageHeading
        overline={joinDetails('Venue', venue.city)}
        title={venue.name}
      />
      <SyncBadge rowId={venue.id} />
      <SyncFailureCard rowId={venue.id} onDiscarded={navigation.goBack} />
      <StatCard>
        <RatingStat
          label="Your average"
          rating={calculateVenueAverage(concerts)}
        />
        <FriendsRatingStat detail={query.currentData} />
        <CountStat label="Visits" count={concerts.length} />
      </StatCard>
      <Button
        icon={Ticket}
        label="Log a show here"
        onPress={() => navigation.push('ConcertEditor', { venue })}
      />
      <OfflineNotice />
      {firstConcert && (
        <View style={styles.listHeading}>
          <Section
            title="Your shows here"
            subtitle={`Since ${getDateYear(firstConcert.attendedOn)}`}
          />
        </View>
      )}
    </View>
  );

  return (
    <Screen
      actions={
        <>
          <IconButton
            icon={ListPlus}
            label="Add to list"
            onPress={() => openSheet('addToList')}
          />
          {query.currentData && (
            <ReportMenuButton
              subjectType="venue"
              subjectId={venue.id}
              title={venue.name}
            />
          )}
        </>
      }
    >
      <ScreenList
        data={concerts}
        renderItem={renderConcert}
        header={header}
        empty={
          <OwnRowsFallback skeleton={<TicketsSkeleton />}>
            <EmptyState
              icon={Ticket}
              title="No shows here yet"
              message="Log one to rate the show and the venue."
            />
          </OwnRowsFallback>
        }
      />
      <AddToListSheet
        {...getSheetProps('addToList')}
        kind="venue"
        venue={venue}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 14 },
  // Cancels the padding beneath the header, because the list continues this section.
  listHeading: { marginBottom: -12, marginTop: 6 },
});
