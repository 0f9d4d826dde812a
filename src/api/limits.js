/** Returns the length limit of a generated string schema, which may be optional or nullable. */
export function getMaxLength(schema) {
  return schema.maxLength ?? getMaxLength(schema.unwrap());
}
