import noop from 'lodash/noop';
import { useStore } from 'react-redux';
import { createApiClient } from '../api/client';
import { useServices } from '../services/ServicesContext';
import { removeUserKeys } from '../storage/keys';
import { useSession } from './SessionContext';

/** Returns a function that ends the session and removes the user's data, queue included, from the phone. */
export function useClearSession() {
  const { storage } = useServices();
  const store = useStore();
  const { session, endSession } = useSession();

  return function clearSession() {
    store.closeStore();
    removeUserKeys(storage, session.user.id);
    endSession();
  };
}

/** Returns a function that clears the session and revokes its token. */
export function useSignOut() {
  const services = useServices();
  const { session } = useSession();
  const clearSession = useClearSession();

  return function signOut() {
    clearSession();
    // Signing out works offline: a token that is not revoked expires unused.
    createApiClient({ services, token: session.token })
      .sendRequest({ method: 'post', url: '/auth/logout' })
      .catch(noop);
  };
}
