CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  -- The order of the feed, and its cursor.
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL CHECK (kind IN ('user', 'welcome', 'trade', 'week', 'record')),
  created_at timestamptz NOT NULL,
  -- A removed post keeps its row without content, so that neither a retry nor a sync creates it again.
  deleted_at timestamptz,

  -- A member's post.
  author_id uuid REFERENCES users ON DELETE CASCADE,
  client_id text,
  body text NOT NULL DEFAULT '',
  image_id uuid REFERENCES images ON DELETE SET NULL,
  poll_options text[],
  poll_closes_at timestamptz,

  -- An auto-post. event_key identifies what it announces.
  event_key text,
  trade_id uuid REFERENCES transactions ON DELETE CASCADE,
  -- A trade's auto-post shows the comments and reactions of the trade.
  thread_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(trade_id, id)) STORED,
  -- WeekResults or BrokenRecord.
  details jsonb,

  CHECK ((kind = 'user') = (author_id IS NOT NULL)),
  UNIQUE (author_id, league_id, client_id),
  UNIQUE (league_id, kind, event_key)
);
CREATE INDEX ON posts (league_id, sequence);
CREATE INDEX ON posts (trade_id);
CREATE INDEX ON posts (image_id);

CREATE TABLE poll_votes (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  option_index integer NOT NULL,
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX ON poll_votes (user_id);

-- A thread belongs to a post or a trade.
CREATE TABLE comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  post_id uuid REFERENCES posts ON DELETE CASCADE,
  trade_id uuid REFERENCES transactions ON DELETE CASCADE,
  thread_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(post_id, trade_id)) STORED,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id text NOT NULL,
  body text NOT NULL,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  CHECK (num_nonnulls(post_id, trade_id) = 1),
  UNIQUE (author_id, thread_id, client_id)
);
CREATE INDEX ON comments (thread_id, sequence);
CREATE INDEX ON comments (league_id);
CREATE INDEX ON comments (post_id);
CREATE INDEX ON comments (trade_id);

CREATE TABLE reactions (
  post_id uuid REFERENCES posts ON DELETE CASCADE,
  trade_id uuid REFERENCES transactions ON DELETE CASCADE,
  comment_id uuid REFERENCES comments ON DELETE CASCADE,
  target_id uuid GENERATED ALWAYS AS (coalesce(post_id, trade_id, comment_id)) STORED,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  emoji text NOT NULL,
  CHECK (num_nonnulls(post_id, trade_id, comment_id) = 1),
  PRIMARY KEY (target_id, user_id)
);
CREATE INDEX ON reactions (post_id);
CREATE INDEX ON reactions (trade_id);
CREATE INDEX ON reactions (comment_id);
CREATE INDEX ON reactions (user_id);

-- How far the league had got at its first import. Only later weeks and trades get an auto-post.
CREATE TABLE feed_baselines (
  league_id uuid PRIMARY KEY REFERENCES leagues ON DELETE CASCADE,
  year integer NOT NULL,
  last_final_week integer NOT NULL,
  last_trade_at timestamptz NOT NULL
);
