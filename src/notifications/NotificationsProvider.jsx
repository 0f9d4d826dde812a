import noop from 'lodash/noop';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useForegroundEffect } from '../hooks/useForegroundEffect';
import { useServices } from '../services/ServicesContext';
import { useSession } from '../session/SessionContext';
import { NotificationsContext } from './NotificationsContext';
import { pollNotifications } from './pollNotifications';
import { registerDevice } from './registerDevice';

const POLL_INTERVAL_MS = 60_000;

/**
 * Registers the device at launch, and polls at launch, on resume, each minute and by
 * background fetch. A failed request is not reported: the next trigger repeats it.
 */
export function NotificationsProvider({ children }) {
  const services = useServices();
  const { token } = useSession().session;
  const [unreadCount, setUnreadCount] = useState(0);
  const refreshNotifications = useCallback(
    () => pollNotifications(services).then(setUnreadCount, noop),
    [services],
  );

  useEffect(() => {
    registerDevice(services, token).catch(noop);
  }, [services, token]);

  useForegroundEffect(refreshNotifications);

  useEffect(() => {
    const intervalId = setInterval(refreshNotifications, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [refreshNotifications]);

  useEffect(() => {
    services.backgroundFetch.scheduleFetch(refreshNotifications).catch(noop);
  }, [services, refreshNotifications]);

  const value = useMemo(
    () => ({ unreadCount, refreshNotifications }),
    [unreadCount, refreshNotifications],
  );
  return <NotificationsContext value={value}>{children}</NotificationsContext>;
}
