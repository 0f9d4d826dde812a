import { createContext, useContext } from 'react';

export const NotificationsContext = createContext(null);

/** Returns `{ unreadCount, refreshNotifications }`. */
export function useNotifications() {
  return useContext(NotificationsContext);
}
