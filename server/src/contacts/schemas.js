import { z } from 'zod';

export const MAX_HASH_COUNT = 1000;

export const phoneHashSchema = z
  .string()
  .regex(/^[0-9a-f]{64}$/)
  .describe(
    'The SHA-256 of an E.164 number, with its plus sign, in lower-case hexadecimal.',
  );

export const contactMatchSchema = z
  .object({ hashes: z.array(phoneHashSchema).max(MAX_HASH_COUNT) })
  .meta({ id: 'ContactMatchRequest' });
