/**
 * Returns `values` with `visibility` only when the user changed it, so that an
 * edit cannot undo a restriction that another device made meanwhile.
 */
export function omitUnchangedVisibility(values, editedRow) {
  const { visibility, ...otherValues } = values;
  return visibility === editedRow.visibility ? otherValues : values;
}
