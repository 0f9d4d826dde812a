-- Up Migration

CREATE TYPE item_kind AS ENUM ('album', 'song', 'artist');
CREATE TYPE item_source AS ENUM ('discogs', 'genius', 'manual');

CREATE TABLE catalog_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind item_kind NOT NULL,
  source item_source NOT NULL,
  source_id text NOT NULL,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 300),
  artist_name text CHECK (char_length(artist_name) BETWEEN 1 AND 300),
  disambiguation text,
  year smallint,
  art_url text,
  artist_id uuid REFERENCES catalog_items ON DELETE SET NULL,
  album_id uuid REFERENCES catalog_items ON DELETE SET NULL,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  cached_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (source, kind, source_id)
);
