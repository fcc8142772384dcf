CREATE TABLE user_blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The blocked user's team in the league where the block was made, which is the name that the blocker knows.
  manager_id uuid REFERENCES managers ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON user_blocks (blocked_id);
CREATE INDEX ON user_blocks (manager_id);

CREATE TABLE reports (
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  -- The id of a post, comment or message. The report is open while that content exists and is not removed.
  content_id uuid NOT NULL,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL CHECK (reason IN ('harassment', 'offensive', 'spam', 'other')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (league_id, content_id, reporter_id)
);
CREATE INDEX ON reports (author_id);
CREATE INDEX ON reports (reporter_id);
