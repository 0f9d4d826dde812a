import Disc3 from 'lucide-react-native/icons/disc-3';
import Settings from 'lucide-react-native/icons/settings';
import { useDispatch, useSelector } from 'react-redux';
import { CoverRail, CoverTile } from '../../components/catalog/CoverRail';
import { OnThisDayCard } from '../../components/history/OnThisDayCard';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Section } from '../../components/layout/Section';
import { TabScreen } from '../../components/layout/TabScreen';
import { LogRow } from '../../components/logs/LogRow';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { OwnRowsFallback } from '../../components/states/OwnRowsFallback';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { useAccount } from '../../session/SessionContext';
import { selectLogs, selectOnRepeatItems } from '../../store/logs';
import { requestSync } from '../../sync/requestSync';
import { ProfileHeading } from './ProfileHeading';
import { ProfileShortcuts } from './ProfileShortcuts';

const MAX_RAIL_ITEM_COUNT = 12;
const RECENT_LOG_COUNT = 5;

export function ProfileScreen({ navigation }) {
  const dispatch = useDispatch();
  const account = useAccount();
  const logs = useSelector(selectLogs);
  const onRepeatItems = useSelector(selectOnRepeatItems);

  return (
    <TabScreen
      actions={
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.push('Settings')}
        />
      }
    >
      <ScreenScrollView onRefresh={() => dispatch(requestSync())}>
        <ProfileHeading user={account} logCount={logs.length} />
        <OfflineNotice />
        <ProfileShortcuts />
        <OnThisDayCard />
        {logs.length > 0 && (
          <Section
            title="On repeat"
            link={{
              label: 'See all',
              onPress: () => navigation.push('OnRepeat'),
            }}
          >
            {onRepeatItems.length === 0 && (
              <Text color="textSecondary">
                Turn on “On repeat” in a log to keep it here.
              </Text>
            )}
            <CoverRail>
              {onRepeatItems.slice(0, MAX_RAIL_ITEM_COUNT).map(item => (
                <CoverTile key={item.id} item={item} />
              ))}
            </CoverRail>
          </Section>
        )}
        {logs.length > 0 && (
          <Section
            title="Recent logs"
            link={{ label: 'Diary', onPress: () => navigation.push('Diary') }}
          >
            {logs.slice(0, RECENT_LOG_COUNT).map(log => (
              <LogRow key={log.id} log={log} />
            ))}
          </Section>
        )}
        {logs.length === 0 && (
          <OwnRowsFallback>
            <EmptyState
              icon={Disc3}
              title="Nothing logged yet"
              message="Everything you log is kept here to look back on."
            >
              <Button
                label="Log your first album"
                onPress={() => navigation.navigate('Search')}
              />
            </EmptyState>
          </OwnRowsFallback>
        )}
      </ScreenScrollView>
    </TabScreen>
  );
}
