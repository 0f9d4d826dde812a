-- Up Migration

-- Ordered from least to most restricted, so that GREATEST returns the stricter value.
CREATE TYPE visibility AS ENUM ('public', 'followers', 'private');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text,
  handle text UNIQUE CHECK (handle ~ '^[a-z0-9_]{3,20}$'),
  display_name text CHECK (char_length(display_name) BETWEEN 1 AND 50),
  avatar_url text,
  default_visibility visibility NOT NULL DEFAULT 'public',
  sync_version integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Set by a code sign-in; permits one password change without the current password.
  password_reset_expires_at timestamptz,
  last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sessions_user_index ON sessions (user_id);
CREATE INDEX sessions_last_used_index ON sessions (last_used_at);

CREATE TABLE sign_in_codes (
  email_hmac bytea PRIMARY KEY,
  code_hmac bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- rate-limiter-flexible defines the names and the order of these columns.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
);
CREATE INDEX follows_followee_index ON follows (followee_id, created_at DESC, follower_id DESC);

-- The latest write to each row that devices synchronize. A deleted row leaves its record as a tombstone.
CREATE TABLE sync_records (
  row_id uuid PRIMARY KEY,
  entity text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  version integer NOT NULL,
  updated_at timestamptz NOT NULL,
  is_deleted boolean NOT NULL,
  -- Outlives the row, so that an update after a deletion recreates it as imported.
  is_imported boolean NOT NULL DEFAULT false
);
CREATE INDEX sync_records_version_index ON sync_records (user_id, version);
