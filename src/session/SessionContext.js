import { createContext, useContext } from 'react';

export const SessionContext = createContext(null);

export function useSession() {
  return useContext(SessionContext);
}

/** Returns the Account of the signed-in user. */
export function useAccount() {
  return useSession().session.user;
}
