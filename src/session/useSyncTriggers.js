import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { useGetAccountQuery } from '../api/account';
import { refetchActiveQueries } from '../api/refetchActiveQueries';
import { useServices } from '../services/ServicesContext';
import { requestSync, startSync } from '../sync/requestSync';

/** Syncs at launch, on a network change and on foregrounding, and writes the caches on backgrounding. */
export function useSyncTriggers() {
  const { network } = useServices();
  const store = useStore();
  // The subscription keeps the account current with changes from other devices.
  useGetAccountQuery();

  useEffect(() => {
    store.dispatch(startSync());
    return network.addConnectivityListener(() => store.dispatch(requestSync()));
  }, [network, store]);

  useEffect(() => {
    // iOS is also `inactive` beneath Control Center or a system alert, which needs no refetch.
    let wasInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        wasInBackground ||= appState === 'background';
        store.flushState();
        return;
      }
      store.dispatch(requestSync());
      if (wasInBackground) {
        wasInBackground = false;
        store.dispatch(refetchActiveQueries());
      }
    });
    return () => subscription.remove();
  }, [store]);
}
