import { useGetProfileQuery } from '../../api/users';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { ShareButton } from '../../components/sharing/ShareButton';
import { QueryFallback } from '../../components/states/QueryFallback';
import { getUserPalette } from '../../lib/coverDesign';
import { useAccount } from '../../session/SessionContext';
import { OtherProfile } from './OtherProfile';
import { OwnProfile } from './OwnProfile';
import { ProfileHeading } from './ProfileHeading';
import { ProfileMenu } from './ProfileMenu';
import { ProfileSkeleton } from './ProfileSkeleton';

/** Params: `userId` and, optionally, the UserSummary `user`. */
export function UserProfileScreen({ route }) {
  const account = useAccount();
  const query = useGetProfileQuery(route.params.userId);
  const profile = query.currentData;
  const user = profile ?? (query.isError ? undefined : route.params.user);

  if (route.params.userId === account.id) {
    return (
      <Screen actions={<ShareButton subjectType="user" subject={account} />}>
        <OwnProfile />
      </Screen>
    );
  }
  return (
    <Screen
      isTintSubtle
      tintColor={user && getUserPalette(user).background}
      actions={
        profile && (
          <>
            <ShareButton subjectType="user" subject={profile} />
            <ProfileMenu user={profile} />
          </>
        )
      }
    >
      <ScreenScrollView onRefresh={() => query.refetch()}>
        {user && <ProfileHeading user={user} />}
        {profile ? (
          <OtherProfile profile={profile} />
        ) : (
          <QueryFallback
            query={query}
            subject="profile"
            skeleton={<ProfileSkeleton hasHeading={!user} />}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
