import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { EmptyHistory } from '../../components/history/EmptyHistory';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { ChipTabs } from '../../components/ui/ChipTabs';
import {
  selectDefaultYear,
  selectStats,
  selectYears,
} from '../../store/history';
import { StatsOverview, StatsSkeleton } from './StatsOverview';
import { StatsRankings } from './StatsRankings';

/** `year` is null for all time. */
function usePeriod() {
  const years = useSelector(selectYears);
  const defaultYear = useSelector(selectDefaultYear);
  const [selectedYear, setSelectedYear] = useState();
  const periods = [null, ...years];
  return {
    year: periods.includes(selectedYear) ? selectedYear : defaultYear,
    options: periods.map(value => ({ value, label: value ?? 'All time' })),
    setYear: setSelectedYear,
  };
}

export function StatsScreen() {
  const { year, options, setYear } = usePeriod();
  const stats = useSelector(state => selectStats(state, year));
  const hasHistory = stats.logCount + stats.concertCount > 0;

  return (
    <Screen>
      <ScreenScrollView>
        <View style={styles.overview}>
          <PageHeading title={`Your ${year ?? 'stats'}`} />
          <OfflineNotice />
          {hasHistory ? (
            <>
              <ChipTabs options={options} value={year} onChange={setYear} />
              <StatsOverview stats={stats} />
            </>
          ) : (
            <EmptyHistory
              icon={ChartColumn}
              title="Nothing to count yet"
              message="Your top artists, busiest months and best shows build up here as you log."
              skeleton={<StatsSkeleton />}
            />
          )}
        </View>
        {hasHistory && (
          // A new key resets the scroll offset of each CoverRail.
          <StatsRankings key={year} year={year} stats={stats} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 10 },
});
