import Disc3 from 'lucide-react-native/icons/disc-3';
import Settings from 'lucide-react-native/icons/settings';
import { useDispatch, useSelector } from 'react-redux';
import { CoverRail, CoverTile } from '../../components/catalog/CoverRail';
import { ExpandableSection } from '../../components/layout/ExpandableSection';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Section } from '../../components/layout/Section';
import { TabScreen } from '../../components/layout/TabScreen';
import { LogRow } from '../../components/logs/LogRow';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { OwnRowsFallback } from '../../components/states/OwnRowsFallback';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { useAccount } from '../../session/SessionContext';
import { selectConcerts } from '../../store/concerts';
import { selectLogs, selectOnRepeatItems } from '../../store/logs';
import { requestSync } from '../../sync/requestSync';
import { ProfileHeading } from './ProfileHeading';
import { ShowsLink } from './ShowsLink';

const MAX_RAIL_ITEM_COUNT = 12;

export function ProfileScreen({ navigation }) {
  const dispatch = useDispatch();
  const account = useAccount();
  const logs = useSelector(selectLogs);
  const concerts = useSelector(selectConcerts);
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
        <ShowsLink concerts={concerts} />
        {onRepeatItems.length > 0 && (
          <Section title="On repeat">
            <CoverRail>
              {onRepeatItems.slice(0, MAX_RAIL_ITEM_COUNT).map(item => (
                <CoverTile key={item.id} item={item} />
              ))}
            </CoverRail>
          </Section>
        )}
        <ExpandableSection
          title="Recent logs"
          rows={logs}
          renderRow={log => <LogRow log={log} />}
        />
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
