import { useCallback, useState } from 'react';
import {
  getPermissionStatus,
  requestPermissionOnce,
} from '../notifications/permission';
import { useServices } from '../services/ServicesContext';
import { useForegroundEffect } from './useForegroundEffect';

export function useNotificationPermission() {
  const services = useServices();
  const [status, setStatus] = useState(null);
  const refreshStatus = useCallback(
    () => getPermissionStatus(services).then(setStatus),
    [services],
  );
  useForegroundEffect(refreshStatus);

  async function requestPermission() {
    await requestPermissionOnce(services);
    await refreshStatus();
  }

  return {
    isDenied: status === 'denied',
    isUndetermined: status === 'undetermined',
    requestPermission,
  };
}
