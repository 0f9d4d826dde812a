const SHOWN = 'shown';
const HIDDEN = 'hidden';

export function getOutcome(isShown) {
  return isShown ? SHOWN : HIDDEN;
}

function isBlocked({ role }) {
  return role === 'blocked' || role === 'blocker';
}

function isPermitted({ role, visibility }) {
  const permittedRoles = {
    public: ['owner', 'follower', 'nonFollower'],
    followers: ['owner', 'follower'],
    private: ['owner'],
  };
  return permittedRoles[visibility].includes(role);
}

/** Each policy returns the expected outcome of a read: SHOWN, HIDDEN or an error code. */
export const policies = {
  post(access) {
    if (isBlocked(access)) {
      return 'not_found';
    }
    if (isPermitted(access)) {
      return SHOWN;
    }
    return access.visibility === 'private'
      ? 'private_content'
      : 'followers_only';
  },
  ownPost: access =>
    access.role !== 'owner' && isPermitted(access)
      ? 'not_owner'
      : policies.post(access),
  profile: access => (isBlocked(access) ? 'not_found' : SHOWN),
  profileContent: access =>
    isBlocked(access) ? 'not_found' : getOutcome(isPermitted(access)),
  friends: access =>
    getOutcome(access.role === 'follower' && isPermitted(access)),
  recipients: access =>
    getOutcome(access.role !== 'owner' && isPermitted(access)),
  search: access => getOutcome(access.role !== 'owner' && !isBlocked(access)),
  suggestions: ({ role }) => getOutcome(role === 'nonFollower'),
  blockerOnly: ({ role }) => getOutcome(role === 'blocker'),
  ownerOnly: ({ role }) => getOutcome(role === 'owner'),
  publicOnly: ({ visibility }) => getOutcome(visibility === 'public'),
  noUserContent: () => HIDDEN,
  missing: () => 'not_found',
  signedLinkOnly: () => 'validation_failed',
};
