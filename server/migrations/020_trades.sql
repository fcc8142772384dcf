-- Everything here is derived from transactions and market values by features/trades/grading.ts.

-- `summary` is a TradeSummary.
CREATE TABLE trades (
  id uuid PRIMARY KEY REFERENCES transactions ON DELETE CASCADE,
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  year integer NOT NULL,
  executed_at timestamptz NOT NULL,
  -- The value of all assets at the time: the trade's size.
  total_value_at_trade integer NOT NULL,
  manager_ids uuid[] NOT NULL,
  -- The traded players, and those that the traded picks became.
  player_ids uuid[] NOT NULL,
  summary jsonb NOT NULL
);
CREATE INDEX ON trades (league_id, executed_at, id);

-- `ledger_entry` is a LedgerEntry. Each net column is what the side received minus what it gave.
CREATE TABLE trade_sides (
  trade_id uuid NOT NULL REFERENCES trades ON DELETE CASCADE,
  team_id uuid NOT NULL,
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  year integer NOT NULL,
  manager_id uuid NOT NULL REFERENCES managers ON DELETE CASCADE,
  net_value_now integer NOT NULL,
  net_points_since numeric NOT NULL,
  ledger_entry jsonb NOT NULL,
  PRIMARY KEY (trade_id, team_id)
);
CREATE INDEX ON trade_sides (league_id, year);
CREATE INDEX ON trade_sides (manager_id);

-- `roster_json` is a ValuedRoster, as text so that it can be sent without parsing.
-- Only the teams of the newest season have a row.
CREATE TABLE valued_rosters (
  team_id uuid PRIMARY KEY REFERENCES teams ON DELETE CASCADE,
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  roster_json text NOT NULL
);
CREATE INDEX ON valued_rosters (league_id);
