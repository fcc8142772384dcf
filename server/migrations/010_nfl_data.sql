-- NFL data that all leagues share. `stat_lines` maps a player id to the stats of one game.

-- At most one row.
CREATE TABLE nfl_state (
  year integer NOT NULL,
  -- The regular-season week in progress: 0 before the season, and the week count plus 1 after it.
  week integer NOT NULL
);

CREATE TABLE nfl_weekly_lines (
  kind text NOT NULL CHECK (kind IN ('stats', 'projections')),
  year integer NOT NULL,
  week integer NOT NULL,
  stat_lines json NOT NULL,
  PRIMARY KEY (kind, year, week)
);

CREATE TABLE nfl_season_projections (
  year integer PRIMARY KEY,
  stat_lines json NOT NULL,
  -- Average draft position by player id, then by market.
  draft_positions json NOT NULL,
  -- The source's last edit. Nothing in the row was necessarily known before it.
  modified_at timestamptz NOT NULL
);
