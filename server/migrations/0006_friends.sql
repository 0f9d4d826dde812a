-- Up Migration

ALTER TABLE users
  DROP COLUMN avatar_url,
  -- Changes with each upload, so that the image can be cached without expiry.
  ADD COLUMN avatar_id uuid,
  -- Null unless the user opted in to contact matching. Numbers are not verified, so it is not unique.
  ADD COLUMN phone_hmac bytea,
  ADD COLUMN notify_on_follow boolean NOT NULL DEFAULT true,
  ADD COLUMN notify_on_list_share boolean NOT NULL DEFAULT true,
  ADD COLUMN notify_on_like boolean NOT NULL DEFAULT true,
  ADD COLUMN notify_on_comment boolean NOT NULL DEFAULT true,
  -- Computed in JavaScript, so that it does not depend on the locale of the database.
  ADD COLUMN search_vector tsvector NOT NULL DEFAULT '';
CREATE UNIQUE INDEX users_avatar_index ON users (avatar_id) WHERE avatar_id IS NOT NULL;
CREATE INDEX users_phone_index ON users (phone_hmac) WHERE phone_hmac IS NOT NULL;
CREATE INDEX users_handle_prefix_index ON users (handle COLLATE "C");
CREATE INDEX users_search_index ON users USING gin (search_vector) WITH (fastupdate = off);

CREATE INDEX follows_follower_index ON follows (follower_id, created_at DESC, followee_id DESC);

-- src/diary/queries.js repeats this expression, which sorts undated logs last.
CREATE INDEX logs_diary_index ON logs (user_id, coalesce(listened_on, '0001-01-01') DESC, created_at DESC, id DESC);
CREATE INDEX logs_on_repeat_index ON logs (user_id, created_at DESC, id DESC) WHERE on_repeat;
CREATE INDEX concerts_diary_index ON concerts (user_id, attended_on DESC, created_at DESC, id DESC);

CREATE TABLE avatars (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  image bytea NOT NULL
);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_index ON blocks (blocked_id, blocker_id);

CREATE TABLE suspensions (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE list_shares (
  list_id uuid NOT NULL REFERENCES lists ON DELETE CASCADE,
  recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (list_id, recipient_id)
);
CREATE INDEX list_shares_recipient_index ON list_shares (recipient_id, created_at DESC, list_id DESC);

CREATE TYPE device_platform AS ENUM ('ios', 'android');

CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  platform device_platform NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX device_tokens_user_index ON device_tokens (user_id);
