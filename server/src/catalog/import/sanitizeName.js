import { MAX_NAME_LENGTH } from '../../http/schemas.js';
import { collapseWhitespace, truncateText } from '../../lib/text.js';

/** Returns a title or an artist name as one line that fits its column. */
export function sanitizeName(text) {
  return truncateText(collapseWhitespace(text), MAX_NAME_LENGTH);
}
