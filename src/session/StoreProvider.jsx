import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { useServices } from '../services/ServicesContext';
import { createSessionStore, createSignedOutStore } from '../store/createStore';
import { useSession } from './SessionContext';

function SignedOutStoreProvider({ children }) {
  const services = useServices();
  const [store] = useState(() => createSignedOutStore(services));
  return <Provider store={store}>{children}</Provider>;
}

function SessionStoreProvider({ token, userId, children }) {
  const services = useServices();
  const { setAccount, expireSession } = useSession();
  const [store, setStore] = useState(null);

  useEffect(() => {
    const storePromise = createSessionStore({
      services,
      token,
      userId,
      onAccountChange: setAccount,
      onSessionError: expireSession,
    });
    storePromise.then(setStore);
    return () => {
      storePromise.then(({ closeStore }) => closeStore());
    };
  }, [services, token, userId, setAccount, expireSession]);

  return store && <Provider store={store}>{children}</Provider>;
}

/** Gives each session its own store, and remounts `children` when the session changes. */
export function StoreProvider({ children }) {
  const { session } = useSession();
  if (!session) {
    return <SignedOutStoreProvider>{children}</SignedOutStoreProvider>;
  }
  return (
    <SessionStoreProvider
      key={session.token}
      token={session.token}
      userId={session.user.id}
    >
      {children}
    </SessionStoreProvider>
  );
}
