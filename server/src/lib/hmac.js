import { createHmac } from 'node:crypto';

/** Returns the HMAC of `value`. Equal values with a different `purpose` give unrelated digests. */
export function computeHmac(secret, purpose, value) {
  return createHmac('sha256', secret).update(`${purpose}\0${value}`).digest();
}
