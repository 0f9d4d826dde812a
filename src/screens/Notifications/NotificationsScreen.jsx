import Bell from 'lucide-react-native/icons/bell';
import { useEffect } from 'react';
import { useGetNotificationsInfiniteQuery } from '../../api/notifications';
import { PagedList } from '../../components/layout/PagedList';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { Button } from '../../components/ui/Button';
import { getSubjectRoute } from '../../navigation/subjectRoutes';
import { useNotifications } from '../../notifications/NotificationsContext';
import { NotificationRow } from './NotificationRow';
import { PermissionPrompt } from './PermissionPrompt';
import { useMarkRead } from './useMarkRead';

export function NotificationsScreen({ navigation }) {
  const query = useGetNotificationsInfiniteQuery();
  const { refetch } = query;
  const { unreadCount } = useNotifications();
  useMarkRead(query.currentData?.pages[0]);

  // A poll raises the count when it finds a new notification.
  useEffect(() => {
    if (unreadCount > 0) {
      refetch();
    }
  }, [unreadCount, refetch]);

  return (
    <Screen>
      <PagedList
        query={query}
        skeleton={<RowsSkeleton isRound />}
        header={
          <>
            <PageHeading title="Notifications" />
            <PermissionPrompt />
          </>
        }
        renderItem={({ item: notification }) => (
          <NotificationRow
            notification={notification}
            onPress={() => navigation.push(...getSubjectRoute(notification))}
          />
        )}
        empty={
          <EmptyState
            icon={Bell}
            title="All quiet for now"
            message="New followers, likes, comments and lists sent to you will show up here."
          >
            <Button
              label="Find Friends"
              onPress={() => navigation.push('FindFriends')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
