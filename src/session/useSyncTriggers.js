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
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        store.dispatch(requestSync());
        store.dispatch(refetchActiveQueries());
      } else {
        store.flushState();
      }
    });
    return () => subscription.remove();
  }, [store]);
}
