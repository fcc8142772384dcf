-- A sign-in that has not been attached to a league yet. The phone refers to it by id, so credentials are never returned.
CREATE TABLE platform_sign_ins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  platform text NOT NULL,
  encrypted_credentials text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON platform_sign_ins (user_id);

-- Credentials belong to a membership, so they are erased when their owner leaves the league or deletes their account.
CREATE TABLE platform_credentials (
  connection_id uuid PRIMARY KEY REFERENCES platform_connections ON DELETE CASCADE,
  league_id uuid NOT NULL,
  user_id uuid NOT NULL,
  encrypted_credentials text NOT NULL,
  FOREIGN KEY (league_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON platform_credentials (league_id, user_id);

-- True once every season of a connection for earlier seasons is final. Syncs then skip it.
ALTER TABLE platform_connections ADD COLUMN is_complete boolean NOT NULL DEFAULT false;

ALTER TABLE season_imports ADD COLUMN error_code text;
CREATE INDEX season_imports_unfinished ON season_imports (connection_id) WHERE state IN ('waiting', 'importing');
