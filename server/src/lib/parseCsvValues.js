import { parseInput } from '../http/validation.js';

/** Returns the `values` of a CSV row as parsed by `schema`. An error names `lineNumber`. */
export function parseCsvValues(schema, values, lineNumber) {
  try {
    return parseInput(schema, values, 'row');
  } catch (cause) {
    throw new Error(`line ${lineNumber}: ${cause.message}`, { cause });
  }
}
