/** A handler's result that is already serialized, and is sent unchanged. */
export class JsonText {
  constructor(text) {
    this.text = text;
  }
}

/** Serializes `object`, which must not be empty, with one more property whose value is the JSON in `valueJson`. */
export function serializeWithProperty(object, name, valueJson) {
  const properties = JSON.stringify(object).slice(1, -1);
  return new JsonText(`{${properties},"${name}":${valueJson}}`);
}
