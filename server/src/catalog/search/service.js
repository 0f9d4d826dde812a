import { isEqual, unionBy } from 'lodash-es';
import { forceIndexScans } from '../../db/forceIndexScans.js';
import { loadOffsetPage } from '../../http/pagination.js';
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

/** Runs the stages in order until they have found at least `limit` items. */
async function runStages(db, text, { kind, limit }) {
  const kinds = kind ? [kind] : itemKindSchema.options;
  const titleKeys = kinds.map(itemKind => computeTitleKey(itemKind, text));
  const tokens = tokenizeQuery(text);
  const search = { tokens, kinds, limit };
  // Short prefixes match much of the index, and the top items already fill the page.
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
  await forceIndexScans(db);
  return loadOffsetPage(cursor, limit => findItems(db, q, { kind, limit }));
}
