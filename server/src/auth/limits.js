import { SECONDS_PER_DAY, SECONDS_PER_HOUR } from '../http/rateLimiter.js';

function defineLimits(subject, durationSeconds, { perIp, perPair, perEmail }) {
  const defineLimit = (scope, points) => ({
    name: `${subject} per ${scope}`,
    points,
    durationSeconds,
  });
  return {
    perIp: defineLimit('IP address', perIp),
    perPair: defineLimit('email and IP address', perPair),
    perEmail: defineLimit('email', perEmail),
  };
}

const FAILURE_POINTS = { perIp: 500, perPair: 15, perEmail: 60 };

export const CODE_REQUEST_LIMITS = defineLimits(
  'code requests',
  SECONDS_PER_HOUR,
  { perIp: 200, perPair: 5, perEmail: 20 },
);
export const CODE_FAILURE_LIMITS = defineLimits(
  'failed code attempts',
  SECONDS_PER_DAY,
  FAILURE_POINTS,
);
export const PASSWORD_FAILURE_LIMITS = defineLimits(
  'failed password attempts',
  SECONDS_PER_DAY,
  FAILURE_POINTS,
);

/** The counter for `email` alone is last, so that one IP address cannot exhaust it. */
export function getCounters(limits, { email, ipAddress }) {
  return [
    { limit: limits.perIp, key: ipAddress },
    { limit: limits.perPair, key: `${email} ${ipAddress}` },
    { limit: limits.perEmail, key: email },
  ];
}
