-- Up Migration

CREATE TYPE list_kind AS ENUM ('album', 'song', 'artist', 'concert', 'venue');

CREATE TABLE lists (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 80),
  kind list_kind NOT NULL,
  visibility visibility NOT NULL,
  share_slug text COLLATE "C" NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  -- The latest write to the details, the order or an entry.
  updated_at timestamptz NOT NULL,
  details_updated_at timestamptz NOT NULL,
  -- Null until the first reorder.
  order_updated_at timestamptz
);
CREATE INDEX lists_user_time_index ON lists (user_id, created_at DESC, id DESC);

CREATE TABLE list_entries (
  id uuid PRIMARY KEY,
  list_id uuid NOT NULL REFERENCES lists ON DELETE CASCADE,
  item_id uuid REFERENCES catalog_items,
  venue_id uuid REFERENCES venues,
  -- A cascade would leave a gap in the positions. The check is deferred so that
  -- deleting a user can cascade to their concerts before their lists.
  concert_id uuid REFERENCES concerts DEFERRABLE INITIALLY DEFERRED,
  ref_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(item_id, venue_id, concert_id)) STORED,
  position smallint NOT NULL CHECK (position BETWEEN 1 AND 500),
  note text CHECK (char_length(note) BETWEEN 1 AND 280),
  updated_at timestamptz NOT NULL,
  -- Null until the first update of the note. That update applies even when it is older than
  -- the entry, as it is when two phones added the same ref.
  note_updated_at timestamptz,
  CHECK (num_nonnulls(item_id, venue_id, concert_id) = 1),
  -- A deferrable constraint is checked after the statement, so one UPDATE can permute positions.
  UNIQUE (list_id, position) DEFERRABLE
);
-- A reorder inserts every row into each of its indexes again, so one index both
-- serves the foreign key and keeps a ref unique within a list.
CREATE UNIQUE INDEX list_entries_item_index ON list_entries (item_id, list_id) WHERE item_id IS NOT NULL;
CREATE UNIQUE INDEX list_entries_venue_index ON list_entries (venue_id, list_id) WHERE venue_id IS NOT NULL;
CREATE UNIQUE INDEX list_entries_concert_index ON list_entries (concert_id, list_id) WHERE concert_id IS NOT NULL;

-- The ids of deleted entries, so that a repeated request cannot add one again.
CREATE TABLE list_entry_tombstones (
  list_id uuid NOT NULL REFERENCES lists ON DELETE CASCADE,
  entry_id uuid NOT NULL,
  PRIMARY KEY (list_id, entry_id)
);
