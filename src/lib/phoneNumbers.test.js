import { createHash } from 'node:crypto';
import {
  hashPhoneNumber,
  hashPhoneNumbers,
  normalizePhoneNumber,
} from './phoneNumbers';

test.each([
  ['07400 123456', 'GB', '+447400123456'],
  ['+44 (0)7400 123456', 'US', '+447400123456'],
  ['＋４４ ７４００ １２３４５６', 'JP', '+447400123456'],
  ['\u202A+1 (202) 555-0143\u202C', 'GB', '+12025550143'],
  ['+44 7400 123456', '419', '+447400123456'],
])('normalizes %s in region %s to %s', (text, region, expected) => {
  expect(normalizePhoneNumber(text, region)).toBe(expected);
});

test.each(['', '999', '*100#', 'voicemail'])('rejects "%s"', text => {
  expect(normalizePhoneNumber(text, 'GB')).toBeNull();
});

test('hashes the E.164 form with SHA-256', () => {
  const expected = createHash('sha256').update('+447400123456').digest('hex');

  expect(hashPhoneNumber('07400 123456', 'GB')).toBe(expected);
});

test('omits duplicates and unparseable numbers from the hashes', async () => {
  const texts = ['07400 123456', '+44 7400 123456', '999'];

  expect(await hashPhoneNumbers(texts, 'GB')).toHaveLength(1);
});
