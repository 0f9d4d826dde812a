import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';

const NUMBERS_PER_TASK = 100;

/** Returns `text` in E.164 form, or null. `region` applies to a number without a country code. */
export function normalizePhoneNumber(text, region) {
  // libphonenumber-js misreads a full-width plus sign.
  const phoneNumber = parsePhoneNumberFromString(text.normalize('NFKC'), {
    defaultCountry: region,
  });
  // isValid() would reject number ranges that are newer than the library's metadata.
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

/** Returns the hexadecimal SHA-256 of the E.164 form of `text`, or null when it has none. */
export function hashPhoneNumber(text, region) {
  const number = normalizePhoneNumber(text, region);
  if (number === null) {
    return null;
  }
  const asciiCodes = [...number].map(character => character.charCodeAt(0));
  return bytesToHex(sha256(Uint8Array.from(asciiCodes)));
}

/** Resolves with the distinct hashes of `texts`. It yields between batches, so the UI stays responsive. */
export async function hashPhoneNumbers(texts, region) {
  const hashes = [];
  for (const batch of chunk(texts, NUMBERS_PER_TASK)) {
    hashes.push(...batch.map(text => hashPhoneNumber(text, region)));
    await new Promise(resolve => setTimeout(resolve, 0));
  }
  return uniq(hashes.filter(Boolean));
}
