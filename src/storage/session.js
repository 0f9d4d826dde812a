import { z } from 'zod';
import { readJson, tryWriteJson } from './json';
import { DEVICE_KEYS } from './keys';

const storedSessionSchema = z.object({
  token: z.string(),
  user: z.object({ id: z.string() }),
});

/** Returns `{ token, user }`, or null when nobody is signed in. */
export function readSession(storage) {
  return readJson(storage, DEVICE_KEYS.session, storedSessionSchema) ?? null;
}

export function writeSession(storage, session) {
  if (session) {
    tryWriteJson(storage, DEVICE_KEYS.session, session);
  } else {
    storage.removeItem(DEVICE_KEYS.session);
  }
}
