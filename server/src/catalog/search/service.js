import { isEqual, unionBy } from 'lodash-es';
import { PAGE_SIZE } from '../../http/pagination.js';
import { forceIndexScans } from '../queries.js';
import { itemKindSchema } from '../schemas.js';
import {
  correctSpelling,
  findExactTitles,
  findOtherMatches,
  findPopularMatches,
} from './queries.js';
import { buildSearchQuery, computeTitleKey, tokenizeQuery } from './tokens.js';

const MAX_PINNED_TITLE_COUNT = 3;
const MAX_RESULT_COUNT = 100;

/** Runs the stages in order until they have found at least `limit` items. */
async function runStages(db, text, { kind, limit }) {
  const kinds = kind ? [kind] : itemKindSchema.options;
  const titleKeys = kinds.map(itemKind => computeTitleKey(itemKind, text));
  const searchQuery = buildSearchQuery(tokenizeQuery(text), kind);
  const stages = [
    () => findExactTitles(db, titleKeys, MAX_PINNED_TITLE_COUNT),
    () => findPopularMatches(db, { searchQuery, kinds, limit }),
    () => findOtherMatches(db, { searchQuery, limit }),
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
