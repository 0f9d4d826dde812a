/** Returns the JSON value at `key`, or undefined when it is missing, corrupt or fails the zod `schema`. */
export function readJson(storage, key, schema) {
  try {
    const value = JSON.parse(storage.getItem(key));
    return schema.safeParse(value).success ? value : undefined;
  } catch {
    return undefined;
  }
}

/** Returns whether `text` was stored. It is for values whose failed write is not an error. */
export function tryWriteText(storage, key, text) {
  try {
    storage.setItem(key, text);
    return true;
  } catch {
    return false;
  }
}

export function tryWriteJson(storage, key, value) {
  return tryWriteText(storage, key, JSON.stringify(value));
}
