import { useEffect, useMemo, useReducer } from 'react';
import { useServices } from '../services/ServicesContext';
import { readSession, writeSession } from '../storage/session';
import { SessionContext } from './SessionContext';
import { createSessionState, sessionReducer } from './sessionReducer';

export function SessionProvider({ children }) {
  const { storage } = useServices();
  const [state, dispatch] = useReducer(sessionReducer, null, () =>
    createSessionState(readSession(storage)),
  );

  useEffect(
    () => writeSession(storage, state.session),
    [storage, state.session],
  );

  const actions = useMemo(
    () => ({
      startSession: (session, { isPasswordReset = false } = {}) =>
        dispatch({ type: 'started', session, isPasswordReset }),
      setAccount: user => dispatch({ type: 'accountChanged', user }),
      finishPasswordStep: () => dispatch({ type: 'passwordStepFinished' }),
      expireSession: () => dispatch({ type: 'expired' }),
      endSession: () => dispatch({ type: 'ended' }),
    }),
    [],
  );
  const value = useMemo(() => ({ ...state, ...actions }), [state, actions]);

  return <SessionContext value={value}>{children}</SessionContext>;
}
