-- Up Migration

-- Both extensions are trusted, so the owner of the database can create them.
CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TYPE item_kind AS ENUM ('album', 'song', 'artist');
CREATE TYPE item_source AS ENUM ('discogs', 'genius', 'manual');

-- A foreign key from user data to this table must have no ON DELETE action: the
-- importer relies on the violation to keep a duplicate album that is in use.
CREATE TABLE catalog_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind item_kind NOT NULL,
  source item_source NOT NULL,
  source_id text COLLATE "C" NOT NULL,
  -- The rank of the Discogs record that supplied the names and links. The lowest wins.
  source_rank bigint,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 300),
  artist_name text CHECK (char_length(artist_name) BETWEEN 1 AND 300),
  -- The album that a CSV row names, which may be imported after the song.
  album_title text,
  disambiguation text,
  year smallint,
  art_url text,
  artist_id uuid REFERENCES catalog_items ON DELETE SET NULL,
  -- The credited artists after the first.
  other_artist_ids uuid[],
  album_id uuid REFERENCES catalog_items ON DELETE SET NULL,
  release_count integer NOT NULL DEFAULT 0,
  -- The greatest of release_count and the values that CSV rows give.
  popularity integer NOT NULL DEFAULT 0,
  -- Computed in JavaScript, so that they do not depend on the locale of the database.
  match_key uuid NOT NULL,
  title_key uuid NOT NULL,
  search_vector tsvector NOT NULL,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  -- A catalog file created or matched the item. created_by is also null after an account deletion.
  is_operator_supplied boolean NOT NULL DEFAULT false,
  cached_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (source_id, source)
);
CREATE INDEX catalog_items_match_index ON catalog_items (match_key);
CREATE INDEX catalog_items_title_index ON catalog_items (title_key, popularity DESC, id);
CREATE INDEX catalog_items_artist_index ON catalog_items (artist_id) WHERE artist_id IS NOT NULL;
CREATE INDEX catalog_items_other_artists_index ON catalog_items USING gin (other_artist_ids)
  WITH (fastupdate = off) WHERE other_artist_ids IS NOT NULL;
CREATE INDEX catalog_items_album_index ON catalog_items (album_id) WHERE album_id IS NOT NULL;
CREATE INDEX catalog_items_creator_index ON catalog_items (created_by) WHERE created_by IS NOT NULL;

-- src/catalog/search/queries.js repeats these predicates.
CREATE INDEX catalog_items_popularity_index ON catalog_items (kind, popularity DESC, id)
  WHERE popularity >= 5;
-- With one index for all kinds, every search would also read the entries of its whole kind.
CREATE INDEX catalog_items_popular_album_index ON catalog_items USING gin (search_vector)
  WHERE kind = 'album' AND popularity >= 5;
CREATE INDEX catalog_items_popular_song_index ON catalog_items USING gin (search_vector)
  WHERE kind = 'song' AND popularity >= 5;
CREATE INDEX catalog_items_popular_artist_index ON catalog_items USING gin (search_vector)
  WHERE kind = 'artist' AND popularity >= 5;
CREATE INDEX catalog_items_other_album_index ON catalog_items USING gin (search_vector)
  WHERE kind = 'album' AND popularity < 5;
CREATE INDEX catalog_items_other_song_index ON catalog_items USING gin (search_vector)
  WHERE kind = 'song' AND popularity < 5;
CREATE INDEX catalog_items_other_artist_index ON catalog_items USING gin (search_vector)
  WHERE kind = 'artist' AND popularity < 5;

-- The tracks of the lowest-ranked release of an album. They are read and replaced as a whole.
CREATE TABLE catalog_track_lists (
  album_id uuid PRIMARY KEY REFERENCES catalog_items ON DELETE CASCADE,
  source_rank bigint NOT NULL,
  song_ids uuid[] NOT NULL,
  positions text[] NOT NULL CHECK (cardinality(positions) = cardinality(song_ids))
);

-- The item that a request or an imported row resolved to.
CREATE TABLE catalog_idempotency_keys (
  key uuid PRIMARY KEY,
  item_id uuid NOT NULL REFERENCES catalog_items ON DELETE CASCADE
);
CREATE INDEX catalog_idempotency_keys_item_index ON catalog_idempotency_keys (item_id);

-- The vocabulary for spelling correction. A word has the popularity of its most popular item.
CREATE TABLE catalog_words (
  word text COLLATE "C" PRIMARY KEY,
  popularity integer NOT NULL
);
CREATE INDEX catalog_words_trigram_index ON catalog_words USING gin (word gin_trgm_ops);

-- The releases that have been imported and counted.
CREATE TABLE discogs_releases (
  id bigint PRIMARY KEY
);

-- Increments of release_count. They are applied at the end of a file, so that an item
-- and its index entries are rewritten once rather than once for each batch.
CREATE TABLE discogs_pending_counts (
  source_id text COLLATE "C" NOT NULL,
  increment integer NOT NULL
);
