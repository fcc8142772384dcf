-- A sender locks this row until commit, so sequences have no gaps and follow the order of commits.
CREATE TABLE chat_rooms (
  league_id uuid PRIMARY KEY REFERENCES leagues ON DELETE CASCADE,
  last_sequence integer NOT NULL
);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  sequence integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id text NOT NULL,
  body text NOT NULL,
  image_id uuid REFERENCES images ON DELETE SET NULL,
  trade_id uuid REFERENCES transactions ON DELETE SET NULL,
  sent_at timestamptz NOT NULL,
  deleted_at timestamptz,
  UNIQUE (league_id, sequence),
  CONSTRAINT messages_one_per_client_id UNIQUE (sender_id, league_id, client_id)
);
CREATE INDEX ON messages (image_id);
CREATE INDEX ON messages (trade_id);

CREATE TABLE chat_reads (
  league_id uuid NOT NULL,
  user_id uuid NOT NULL,
  sequence integer NOT NULL,
  PRIMARY KEY (league_id, user_id),
  FOREIGN KEY (league_id, user_id) REFERENCES memberships ON DELETE CASCADE
);

CREATE TABLE message_reactions (
  message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  emoji text NOT NULL,
  PRIMARY KEY (message_id, user_id)
);
CREATE INDEX ON message_reactions (user_id);
