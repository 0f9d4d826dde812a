import { randomBytes } from 'node:crypto';

const SHARE_SLUG_BYTE_COUNT = 10;

export function generateShareSlug() {
  return randomBytes(SHARE_SLUG_BYTE_COUNT).toString('hex');
}
