export function createSessionState(session) {
  return {
    session,
    /** Whether the password step is shown before the tabs. */
    isPasswordStepDue: false,
    /** The e-mail address of a session that the server ended. */
    expiredEmail: null,
  };
}

export function sessionReducer(state, action) {
  switch (action.type) {
    case 'started':
      return {
        ...createSessionState(action.session),
        isPasswordStepDue:
          action.isPasswordReset || action.session.user.handle === null,
      };
    case 'accountChanged':
      return state.session?.user.id === action.user.id
        ? { ...state, session: { ...state.session, user: action.user } }
        : state;
    case 'passwordStepFinished':
      return { ...state, isPasswordStepDue: false };
    case 'expired':
      return state.session
        ? {
            ...createSessionState(null),
            expiredEmail: state.session.user.email,
          }
        : state;
    case 'ended':
      return createSessionState(null);
    default:
      throw new Error(`unknown session action type "${action.type}"`);
  }
}
