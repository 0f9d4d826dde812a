import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';
import { useSession } from '../session/SessionContext';

/** Removes the displayed notifications when the session ends, so that the next account does not see them. */
export function useSignedOutCleanup() {
  const { notifications } = useServices();
  const isSignedOut = useSession().session === null;
  useEffect(() => {
    if (isSignedOut) {
      notifications.removeNotifications();
    }
  }, [isSignedOut, notifications]);
}
