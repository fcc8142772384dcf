-- A category without a row is enabled.
CREATE TABLE push_prefs (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  category text NOT NULL CHECK (category IN ('trades', 'picksReminder', 'chat', 'feed')),
  is_enabled boolean NOT NULL,
  PRIMARY KEY (user_id, category)
);

CREATE TABLE notifications (
  user_id uuid NOT NULL,
  -- A PushPayload's id. All recipients share it.
  id text NOT NULL,
  league_id uuid NOT NULL,
  category text NOT NULL,
  subject jsonb NOT NULL,
  -- The title and the excerpt can name and quote this user.
  actor_user_id uuid REFERENCES users ON DELETE CASCADE,
  title text NOT NULL,
  excerpt text,
  is_read boolean NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (league_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON notifications (league_id, user_id);
CREATE INDEX ON notifications (actor_user_id);
