-- Up Migration

CREATE TABLE imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  file_name text NOT NULL,
  format text NOT NULL,
  counts jsonb NOT NULL,
  -- The synchronized rows that the import created.
  row_ids uuid[] NOT NULL,
  -- The catalog items and venues that the import created.
  item_ids uuid[] NOT NULL DEFAULT '{}',
  venue_ids uuid[] NOT NULL DEFAULT '{}',
  -- A row whose sync record has a greater version was edited or deleted after the import.
  sync_version integer NOT NULL,
  -- Set by an undo, and returned again when the request is repeated.
  undo_result jsonb,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX imports_user_time_index ON imports (user_id, created_at DESC, id DESC);
