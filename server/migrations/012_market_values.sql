CREATE TABLE league_valuations (
  league_id uuid PRIMARY KEY REFERENCES leagues ON DELETE CASCADE,
  -- The market of the newest season.
  market text NOT NULL,
  calculated_at timestamptz NOT NULL
);

-- This week's values. A player without a row is worth 0.
CREATE TABLE player_values (
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  player_id uuid NOT NULL,
  value integer NOT NULL CHECK (value BETWEEN 0 AND 10000),
  -- The trade price before the fitted premium.
  prior_price integer NOT NULL DEFAULT 0,
  PRIMARY KEY (league_id, player_id)
);

-- Values as known at each trade. A player without a row had no evidence. Only estimates are ever recalculated.
CREATE TABLE traded_player_values (
  transaction_id uuid NOT NULL REFERENCES transactions ON DELETE CASCADE,
  player_id uuid NOT NULL,
  value integer NOT NULL CHECK (value BETWEEN 0 AND 10000),
  prior_price integer NOT NULL DEFAULT 0,
  is_estimate boolean NOT NULL,
  PRIMARY KEY (transaction_id, player_id)
);

-- The result of the fit: trades in `market` pay `1 + premium` times the player's prior price.
CREATE TABLE trade_premiums (
  market text NOT NULL,
  player_id uuid NOT NULL,
  premium double precision NOT NULL,
  PRIMARY KEY (market, player_id)
);
