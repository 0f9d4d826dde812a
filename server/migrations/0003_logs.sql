-- Up Migration

CREATE DOMAIN rating AS smallint CHECK (VALUE BETWEEN 1 AND 10);

CREATE TABLE logs (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  item_id uuid NOT NULL REFERENCES catalog_items,
  listened_on date,
  rating rating,
  review text CHECK (char_length(review) BETWEEN 1 AND 2000),
  on_repeat boolean NOT NULL,
  visibility visibility NOT NULL,
  is_imported boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  CONSTRAINT logs_date_required CHECK (listened_on IS NOT NULL OR is_imported)
);
CREATE INDEX logs_user_time_index ON logs (user_id, created_at DESC, id DESC)
  INCLUDE (item_id, rating, visibility, is_imported);
CREATE INDEX logs_user_item_index ON logs (user_id, item_id, listened_on DESC NULLS LAST, created_at DESC)
  INCLUDE (rating, visibility);
CREATE INDEX logs_item_index ON logs (item_id);
