import { buildSinglePage } from '../http/pagination.js';
import { createFieldProblem } from '../http/problems.js';
import { computeHmac } from '../lib/hmac.js';
import { findUsersByPhoneHmacs, updatePhoneHmac } from './queries.js';

/** A bare SHA-256 of a phone number can be reversed by enumeration, so only its HMAC is stored. */
function computePhoneHmac({ appSecret }, phoneHash) {
  return computeHmac(appSecret, 'phone', phoneHash);
}

export async function updateDiscoverability({ config, db, user }, changes) {
  const { discoverableByPhone, phoneHash } = changes;
  if (discoverableByPhone === false) {
    await updatePhoneHmac(db, user.id, null);
  } else if (discoverableByPhone && phoneHash) {
    await updatePhoneHmac(db, user.id, computePhoneHmac(config, phoneHash));
  } else if (discoverableByPhone || phoneHash) {
    const message =
      'phoneHash and discoverableByPhone: true must be sent together';
    throw createFieldProblem('validation_failed', 'phoneHash', message);
  }
}

export async function matchContacts({ config, db, user }, phoneHashes) {
  const hmacs = phoneHashes.map(hash => computePhoneHmac(config, hash));
  return buildSinglePage(await findUsersByPhoneHmacs(db, hmacs, user.id));
}
