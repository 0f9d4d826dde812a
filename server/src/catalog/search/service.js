import { isEqual, unionBy } from 'lodash-es';
import { PAGE_SIZE } from '../../http/pagination.js';
import { forceIndexScans } from '../queries.js';
import { itemKindSchema } from '../schemas.js';
import {
  correctSpelling,
  findExactTitles,
  findOtherMatches,
  findPopularMatches,
  findTopMatches,
} from './queries.js';
import { computeTitleKey, isIndexedPrefix, tokenizeQuery } from './tokens.js';

const MAX_PINNED_TITLE_COUNT = 3;
const MAX_RESULT_COUNT = 100;

/** Runs the stages in order until they have found at least `limit` items. */
async function runStages(db, text, { kind, limit }) {
  const kinds = kind ? [kind] : itemKindSchema.options;
  const titleKeys = kinds.map(itemKind => computeTitleKey(itemKind, text));
  const tokens = tokenizeQuery(text);
  const search = { tokens, kinds, limit };
  // The first keystrokes match much of the index, and the top items already fill the page.
  const isBroadQuery = tokens.every(isIndexedPrefix);
  const stages = [
    () => findExactTitles(db, titleKeys, MAX_PINNED_TITLE_COUNT),
    () => (isBroadQuery ? findTopMatches(db, search) : []),
    () => findPopularMatches(db, search),
    () => findOtherMatches(db, search),
  ];

  let items = [];
  for (const runStage of stages) {
    items = unionBy(items, await runStage(), 'id');
    if (items.length >= limit) {
      break;
    }
  }
  return items;
}

async function findItems(db, text, options) {
  const tokens = tokenizeQuery(text);
  if (tokens.length === 0) {
    return [];
  }
  const items = await runStages(db, text, options);
  if (items.length > 0) {
    return items;
  }
  const correctedTokens = await correctSpelling(db, tokens);
  return isEqual(correctedTokens, tokens)
    ? []
    : runStages(db, correctedTokens.join(' '), options);
}

/** Returns a page of CatalogItems. `cursor` is an offset, and `db` must be a transaction. */
export async function searchCatalog(db, { q, kind, cursor }) {
  const startIndex = Number(cursor);
  const endIndex = startIndex + PAGE_SIZE;
  await forceIndexScans(db);
  const items = await findItems(db, q, { kind, limit: endIndex + 1 });
  const hasMore = items.length > endIndex && endIndex < MAX_RESULT_COUNT;
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: hasMore ? String(endIndex) : null,
  };
}
