-- Up Migration

CREATE DOMAIN name_text AS text CHECK (char_length(VALUE) BETWEEN 1 AND 300);
CREATE TYPE concert_type AS ENUM ('concert', 'festival', 'other');

CREATE TABLE venues (
  id uuid PRIMARY KEY,
  name name_text NOT NULL,
  city name_text NOT NULL,
  -- Computed in JavaScript, so that they do not depend on the locale of the database.
  match_key uuid NOT NULL UNIQUE,
  sort_name text COLLATE "C" NOT NULL,
  search_vector tsvector NOT NULL,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  -- A venue file created the venue. created_by is also null after an account deletion.
  is_operator_supplied boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX venues_name_index ON venues (sort_name, id);
CREATE INDEX venues_search_index ON venues USING gin (search_vector) WITH (fastupdate = off);
CREATE INDEX venues_creator_index ON venues (created_by) WHERE created_by IS NOT NULL;

CREATE TABLE concerts (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  headliner_item_id uuid REFERENCES catalog_items,
  headliner_text name_text,
  performers text[] NOT NULL CHECK (cardinality(performers) <= 20),
  event_name name_text,
  type concert_type NOT NULL,
  attended_on date NOT NULL,
  venue_id uuid NOT NULL REFERENCES venues,
  experience_rating rating,
  notes text CHECK (char_length(notes) BETWEEN 1 AND 2000),
  visibility visibility NOT NULL,
  is_imported boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  CONSTRAINT concerts_headliner_required CHECK (
    headliner_item_id IS NOT NULL
    OR headliner_text IS NOT NULL
    OR type = 'festival' AND event_name IS NOT NULL
  ),
  CONSTRAINT concerts_rating_required CHECK (experience_rating IS NOT NULL OR is_imported)
);
CREATE INDEX concerts_user_time_index ON concerts (user_id, created_at DESC, id DESC);
CREATE INDEX concerts_venue_index ON concerts (venue_id, user_id);
CREATE INDEX concerts_headliner_index ON concerts (headliner_item_id) WHERE headliner_item_id IS NOT NULL;

-- Every concert has one row, except an imported concert without a venue rating.
CREATE TABLE venue_ratings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  concert_id uuid NOT NULL UNIQUE REFERENCES concerts ON DELETE CASCADE,
  venue_id uuid NOT NULL REFERENCES venues,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  rating rating NOT NULL
);
CREATE INDEX venue_ratings_venue_index ON venue_ratings (venue_id, user_id);
CREATE INDEX venue_ratings_user_index ON venue_ratings (user_id);
