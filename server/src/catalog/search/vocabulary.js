import sql from 'sql-template-tag';

export const MIN_WORD_LENGTH = 4;

/**
 * Returns a statement that adds the `(word, popularity)` rows of the query `candidates` to the
 * vocabulary. Only ASCII words are kept, because pg_trgm sees no other letters in locale C.
 */
export function buildVocabularyUpsert(candidates) {
  return sql`
    INSERT INTO catalog_words (word, popularity)
    SELECT word, popularity
    FROM (
      SELECT word COLLATE "C", max(popularity) AS popularity
      FROM (${candidates}) AS candidates (word, popularity)
      WHERE octet_length(word) >= ${MIN_WORD_LENGTH}
      GROUP BY 1
    ) AS words
    WHERE word ~ '^[a-z]+$'
      AND popularity > coalesce(
        (SELECT stored.popularity FROM catalog_words AS stored WHERE stored.word = words.word),
        -1
      )
    -- A common lock order keeps parallel transactions from deadlocking.
    ORDER BY word
    ON CONFLICT (word) DO UPDATE
    SET popularity = excluded.popularity
    WHERE excluded.popularity > catalog_words.popularity
  `;
}

/** @param {{ tokens: string[], popularity: number }[]} items */
export async function upsertVocabulary(db, items) {
  if (items.length === 0) {
    return;
  }
  const popularityByToken = new Map();
  for (const { tokens, popularity } of items) {
    for (const token of tokens) {
      const previousPopularity = popularityByToken.get(token) ?? 0;
      popularityByToken.set(token, Math.max(previousPopularity, popularity));
    }
  }
  const candidates = sql`
    SELECT *
    FROM unnest(${[...popularityByToken.keys()]}::text[], ${[...popularityByToken.values()]}::integer[])
  `;
  await db.execute(buildVocabularyUpsert(candidates));
}
