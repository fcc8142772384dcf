-- One row per store subscription. The primary key stops a second account from using the same receipt.
CREATE TABLE entitlements (
  store text NOT NULL CHECK (store IN ('app_store', 'google_play')),
  -- The App Store's original transaction id, or Google Play's purchase token.
  subscription_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  product_id text NOT NULL,
  is_active boolean NOT NULL,
  expires_at timestamptz NOT NULL,
  validated_at timestamptz NOT NULL,
  PRIMARY KEY (store, subscription_id)
);
CREATE INDEX ON entitlements (user_id);

-- At most one row per user. Readers compare expires_at with the server's clock.
CREATE VIEW supporters AS
SELECT user_id, max(expires_at) AS expires_at FROM entitlements WHERE is_active GROUP BY user_id;
