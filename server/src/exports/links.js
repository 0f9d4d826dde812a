import { timingSafeEqual } from 'node:crypto';
import { Problem } from '../http/problems.js';
import { computeHmac } from '../lib/hmac.js';

const LINK_LIFETIME_MS = 10 * 60 * 1000;

function computeSignature(config, { userId, expiresAt }) {
  return computeHmac(config.appSecret, 'export link', `${userId} ${expiresAt}`);
}

/** The credentials are in the query string, which the request log omits. */
export function createExportLinks(config, userId) {
  const expiresAt = new Date(Date.now() + LINK_LIFETIME_MS).toISOString();
  const signature = computeSignature(config, { userId, expiresAt }).toString(
    'hex',
  );
  const query = new URLSearchParams({ userId, expiresAt, signature });
  return {
    csvUrl: `${config.publicUrl}/exports/csv?${query}`,
    jsonUrl: `${config.publicUrl}/exports/json?${query}`,
    expiresAt,
  };
}

export function assertValidLink(config, link) {
  const signature = Buffer.from(link.signature, 'hex');
  if (!timingSafeEqual(signature, computeSignature(config, link))) {
    throw new Problem('not_found', 'signature does not match the link');
  }
  if (Date.parse(link.expiresAt) < Date.now()) {
    const detail = `the link expired at ${link.expiresAt}; start the export again in Earmark`;
    throw new Problem('link_expired', detail);
  }
}
