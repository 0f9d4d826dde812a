-- Up Migration

CREATE TABLE likes (
  activity_id uuid NOT NULL REFERENCES activities ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (activity_id, user_id)
);
CREATE INDEX likes_user_index ON likes (user_id);

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  activity_id uuid NOT NULL REFERENCES activities ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 500),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX comments_activity_index ON comments (activity_id, created_at, id) INCLUDE (user_id);
CREATE INDEX comments_user_index ON comments (user_id);

CREATE TABLE bookmarks (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  item_id uuid NOT NULL REFERENCES catalog_items,
  from_user_id uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  UNIQUE (user_id, item_id)
);
CREATE INDEX bookmarks_item_index ON bookmarks (item_id);
CREATE INDEX bookmarks_from_user_index ON bookmarks (from_user_id) WHERE from_user_id IS NOT NULL;

CREATE TYPE notification_type AS ENUM ('follow', 'list_share', 'like', 'comment', 'message');

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title text NOT NULL,
  body text NOT NULL,
  type notification_type NOT NULL,
  actor_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  activity_id uuid REFERENCES activities ON DELETE CASCADE,
  comment_id uuid REFERENCES comments ON DELETE CASCADE,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX notifications_user_index ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX notifications_unread_index ON notifications (user_id, created_at DESC, id DESC) WHERE NOT is_read;
CREATE INDEX notifications_actor_index ON notifications (actor_id);
CREATE INDEX notifications_activity_index ON notifications (activity_id) WHERE activity_id IS NOT NULL;
CREATE INDEX notifications_comment_index ON notifications (comment_id) WHERE comment_id IS NOT NULL;

-- The follows, likes and shares that have occurred, so that repeating one does not notify again.
CREATE TABLE notification_keys (
  actor_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type notification_type NOT NULL,
  activity_id uuid REFERENCES activities ON DELETE CASCADE,
  UNIQUE NULLS NOT DISTINCT (actor_id, user_id, type, activity_id)
);
CREATE INDEX notification_keys_user_index ON notification_keys (user_id);
CREATE INDEX notification_keys_activity_index ON notification_keys (activity_id) WHERE activity_id IS NOT NULL;

CREATE TYPE report_target_type AS ENUM ('log', 'concert', 'list', 'comment', 'user', 'venue', 'item');
CREATE TYPE report_reason AS ENUM ('spam', 'harassment', 'hate', 'sexual', 'violence', 'impersonation', 'incorrect', 'other');

-- The open reports. Resolving a report deletes it.
CREATE TABLE reports (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_type report_target_type NOT NULL,
  target_id uuid NOT NULL,
  -- The target at the time of the report. Its author can edit or delete it afterwards.
  author_id uuid REFERENCES users ON DELETE CASCADE,
  content text,
  reason report_reason NOT NULL,
  details text CHECK (char_length(details) BETWEEN 1 AND 500),
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (target_id, target_type, reporter_id)
);
CREATE INDEX reports_reporter_index ON reports (reporter_id);
CREATE INDEX reports_author_index ON reports (author_id);
