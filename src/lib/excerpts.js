import { graphemeSegments } from 'unicode-segmenter/grapheme';

const EXCERPT_LENGTH = 140;

/** Returns the first EXCERPT_LENGTH grapheme clusters of `text`, with an ellipsis when more follow. */
export function getExcerpt(text) {
  let graphemeCount = 0;
  for (const { index } of graphemeSegments(text)) {
    if (graphemeCount === EXCERPT_LENGTH) {
      return `${text.slice(0, index).trimEnd()}…`;
    }
    graphemeCount += 1;
  }
  return text;
}
