/** Each policy returns the expected outcome of a read: SHOWN, HIDDEN or an error code. */

export const SHOWN = 'shown';
export const HIDDEN = 'hidden';

export function toOutcome(isShown) {
  return isShown ? SHOWN : HIDDEN;
}

function isBlocked({ role }) {
  return role === 'blocked' || role === 'blocker';
}

function isPermitted({ role, visibility }) {
  const permittedRoles = {
    public: ['owner', 'follower', 'stranger'],
    followers: ['owner', 'follower'],
    private: ['owner'],
  };
  return permittedRoles[visibility].includes(role);
}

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
    isBlocked(access) ? 'not_found' : toOutcome(isPermitted(access)),
  friends: access =>
    toOutcome(access.role === 'follower' && isPermitted(access)),
  recipients: access =>
    toOutcome(access.role !== 'owner' && isPermitted(access)),
  search: access => toOutcome(access.role !== 'owner' && !isBlocked(access)),
  suggestions: ({ role }) => toOutcome(role === 'stranger'),
  blockerOnly: ({ role }) => toOutcome(role === 'blocker'),
  ownerOnly: ({ role }) => toOutcome(role === 'owner'),
  publicOnly: ({ visibility }) => toOutcome(visibility === 'public'),
  noUserContent: () => HIDDEN,
  missing: () => 'not_found',
  signedLinkOnly: () => 'validation_failed',
};
