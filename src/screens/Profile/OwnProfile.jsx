import { useNavigation } from '@react-navigation/native';
import Disc3 from 'lucide-react-native/icons/disc-3';
import { OnThisDayCard } from '../../components/history/OnThisDayCard';
import { useIsContentAreaShort } from '../../components/layout/ContentInsetsContext';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { OwnRowsFallback } from '../../components/states/OwnRowsFallback';
import { Button } from '../../components/ui/Button';
import { FailedChangesNotice } from './FailedChangesNotice';
import { ProfileCounts } from './ProfileCounts';
import { ProfileHeading } from './ProfileHeading';
import { ProfileSections } from './ProfileSections';
import { ProfileShortcuts } from './ProfileShortcuts';
import { useOwnProfile } from './useOwnProfile';

export function OwnProfile() {
  const navigation = useNavigation();
  const { profile, refreshProfile } = useOwnProfile();
  const hasLogs = profile.recentLogs.length > 0;
  const isEmpty = !hasLogs && profile.recentConcerts.length === 0;
  // In a short area, the notice would push the empty state's button under the tab bar.
  const hasOfflineNotice = !useIsContentAreaShort() || !isEmpty;
  const openTab = screen => navigation.popTo('Tabs', { screen });
  const navigationHandlers = {
    openOnRepeat: () => navigation.push('OnRepeat'),
    openDiary: () => navigation.push('Diary'),
    openLists: () => openTab('Lists'),
    openConcerts: () => navigation.push('Shows'),
  };

  return (
    <ScreenScrollView onRefresh={refreshProfile}>
      <ProfileHeading
        user={profile}
        action={
          <Button
            isCompact
            variant="outline"
            label="Edit"
            aria-label="Edit profile"
            onPress={() => navigation.push('EditProfile')}
          />
        }
      />
      <ProfileCounts
        profile={profile}
        navigationHandlers={navigationHandlers}
      />
      {hasOfflineNotice && <OfflineNotice />}
      <FailedChangesNotice />
      <ProfileShortcuts />
      <OnThisDayCard />
      {isEmpty && (
        <OwnRowsFallback>
          <EmptyState
            icon={Disc3}
            title="Nothing logged yet"
            message="Everything you log is kept here to look back on."
          >
            <Button
              label="Log your first album"
              onPress={() => openTab('Search')}
            />
          </EmptyState>
        </OwnRowsFallback>
      )}
      <ProfileSections
        profile={profile}
        navigationHandlers={navigationHandlers}
        onRepeatHint={
          hasLogs && 'Turn on “On repeat” in a log to keep it here.'
        }
      />
    </ScreenScrollView>
  );
}
