CREATE TABLE social_identities (
  provider text NOT NULL CHECK (provider IN ('apple', 'google')),
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Kept only to revoke the authorization when the account is deleted, as Apple requires.
  encrypted_refresh_token text,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX ON social_identities (user_id);

-- The single-use codes of return links. code_hash covers both the code and the app's verifier.
CREATE TABLE social_return_codes (
  code_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON social_return_codes (user_id);
