import { nameSchema } from '../../http/schemas.js';
import { collapseWhitespace, truncateText } from '../../lib/text.js';

const MAX_NAME_LENGTH = nameSchema.maxLength;

/** Returns a title or an artist name as one line that fits its column. */
export function cleanName(text) {
  return truncateText(collapseWhitespace(text), MAX_NAME_LENGTH);
}
