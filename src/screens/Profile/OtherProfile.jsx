import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick';
import Blend from 'lucide-react-native/icons/blend';
import Disc3 from 'lucide-react-native/icons/disc-3';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineCacheNotice } from '../../components/states/OfflineNotice';
import { Button } from '../../components/ui/Button';
import { FollowButton } from '../../components/users/FollowButton';
import { ProfileCounts } from './ProfileCounts';
import { ProfileSections } from './ProfileSections';

const USER_SUMMARY_FIELDS = ['id', 'handle', 'displayName', 'avatarUrl'];

/** The content beneath the heading of another user's `profile`. */
export function OtherProfile({ profile }) {
  const navigation = useNavigation();
  const { id: userId, displayName } = profile;
  const isEmpty =
    profile.logCount + profile.concertCount + profile.listCount === 0;
  const openContent = collection =>
    navigation.push('UserContent', { userId, displayName, collection });
  const openCompare = () =>
    navigation.push('Compare', { user: pick(profile, USER_SUMMARY_FIELDS) });
  const navigationHandlers = {
    openOnRepeat: () => openContent('on-repeat'),
    openDiary: () => navigation.push('UserDiary', { userId, displayName }),
    openLists: () => openContent('lists'),
    openConcerts: () => openContent('concerts'),
  };

  return (
    <>
      <ProfileCounts
        profile={profile}
        navigationHandlers={navigationHandlers}
      />
      <View style={styles.buttons}>
        <FollowButton user={profile} isCompact={false} style={styles.button} />
        <Button
          variant="outline"
          icon={Blend}
          label="Compare"
          onPress={openCompare}
          style={styles.button}
        />
      </View>
      <OfflineCacheNotice />
      <ProfileSections
        profile={profile}
        navigationHandlers={navigationHandlers}
      />
      {isEmpty && (
        <EmptyState
          icon={Disc3}
          title="Nothing to see yet"
          message={
            profile.isFollowing
              ? `What ${displayName} logs and lets you see will show up here.`
              : `Follow ${displayName} to see anything they share with followers.`
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, minWidth: '45%' },
});
