import ipaddr from 'ipaddr.js';
import { SECONDS_PER_DAY, SECONDS_PER_HOUR } from '../http/rateLimiter.js';

const IPV6_PREFIX_GROUP_COUNT = 4;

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

/** An IPv6 subscriber controls at least a /64, whose addresses therefore share one key. */
function computeNetworkKey(ipAddress) {
  if (!ipaddr.IPv6.isValid(ipAddress)) {
    return ipAddress;
  }
  const address = ipaddr.IPv6.parse(ipAddress);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : address.parts.slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}

/** The counter for `email` alone is last, so that one IP address cannot exhaust it. */
export function getCounters(limits, { email, ipAddress }) {
  const networkKey = computeNetworkKey(ipAddress);
  return [
    { limit: limits.perIp, key: networkKey },
    { limit: limits.perPair, key: `${email} ${networkKey}` },
    { limit: limits.perEmail, key: email },
  ];
}
