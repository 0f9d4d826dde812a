import noop from 'lodash/noop';
import { useEffect } from 'react';
import { useMarkNotificationsReadMutation } from '../../api/notifications';
import { useNotifications } from '../../notifications/NotificationsContext';
import { useServices } from '../../services/ServicesContext';

/** Marks `firstPage` and the older notifications as read. The cached rows keep their dots until the next fetch. */
export function useMarkRead(firstPage) {
  const { notifications } = useServices();
  const { refreshNotifications } = useNotifications();
  const [markRead] = useMarkNotificationsReadMutation();
  const newestId = firstPage?.unreadCount ? firstPage.items[0]?.id : undefined;

  useEffect(() => {
    if (newestId) {
      markRead(newestId)
        .unwrap()
        .then(notifications.removeNotifications)
        .then(refreshNotifications, noop);
    }
  }, [newestId, markRead, notifications, refreshNotifications]);
}
