import Ban from 'lucide-react-native/icons/ban';
import {
  useGetBlockedUsersInfiniteQuery,
  useSetBlockedMutation,
} from '../../api/users';
import { PagedList } from '../../components/layout/PagedList';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { Button } from '../../components/ui/Button';
import { UserRow } from '../../components/users/UserRow';
import { showErrorToast, showToast } from '../../overlays/toast';

function UnblockButton({ user }) {
  const [setBlocked, { isLoading }] = useSetBlockedMutation();

  function unblockUser() {
    setBlocked({ userId: user.id, isBlocked: false })
      .unwrap()
      .then(() => showToast(`Unblocked ${user.displayName}`), showErrorToast);
  }

  return (
    <Button
      isCompact
      variant="outline"
      label="Unblock"
      aria-label={`Unblock ${user.displayName}`}
      isLoading={isLoading}
      onPress={unblockUser}
    />
  );
}

function renderUser({ item: user }) {
  // The profile of a blocked user cannot be opened.
  return (
    <UserRow
      user={user}
      onPress={undefined}
      action={<UnblockButton user={user} />}
    />
  );
}

export function BlockedUsersScreen() {
  const query = useGetBlockedUsersInfiniteQuery();
  return (
    <Screen>
      <PagedList
        query={query}
        renderItem={renderUser}
        skeleton={<RowsSkeleton isRound />}
        header={
          <PageHeading
            title="Blocked people"
            description="You can't see or follow each other. They aren't told."
          />
        }
        empty={
          <EmptyState
            icon={Ban}
            title="You haven't blocked anyone"
            message="To block someone, open the menu on their profile."
          />
        }
      />
    </Screen>
  );
}
