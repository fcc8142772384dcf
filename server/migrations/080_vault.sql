-- A season that the commissioner typed in. A name without a manager is someone whom no imported season has.
CREATE TABLE manual_seasons (
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  year integer NOT NULL,
  champion_manager_id uuid REFERENCES managers ON DELETE SET NULL,
  champion_name text NOT NULL,
  runner_up_manager_id uuid REFERENCES managers ON DELETE SET NULL,
  runner_up_name text NOT NULL,
  PRIMARY KEY (league_id, year)
);
CREATE INDEX ON manual_seasons (champion_manager_id);
CREATE INDEX ON manual_seasons (runner_up_manager_id);

CREATE TABLE manual_records (
  league_id uuid NOT NULL,
  year integer NOT NULL,
  record_key text NOT NULL,
  manager_id uuid REFERENCES managers ON DELETE SET NULL,
  holder_name text NOT NULL,
  value numeric NOT NULL,
  PRIMARY KEY (league_id, year, record_key),
  FOREIGN KEY (league_id, year) REFERENCES manual_seasons ON DELETE CASCADE
);
CREATE INDEX ON manual_records (manager_id);

-- A year that is imported later hides its typed-in season.
CREATE VIEW visible_manual_seasons AS
SELECT * FROM manual_seasons
WHERE NOT EXISTS (SELECT FROM seasons WHERE league_id = manual_seasons.league_id AND year = manual_seasons.year);

-- One row for each imported or typed-in season that has a champion.
CREATE VIEW league_titles AS
SELECT league_id, year,
  (SELECT manager_id FROM teams WHERE id = champion_team_id) AS champion_manager_id,
  (SELECT manager_id FROM teams WHERE id = runner_up_team_id) AS runner_up_manager_id,
  false AS is_manual
FROM seasons WHERE champion_team_id IS NOT NULL
UNION ALL
SELECT league_id, year, champion_manager_id, runner_up_manager_id, true FROM visible_manual_seasons;

-- The platform's finalists from before an override, so that the override can be undone.
CREATE TABLE overridden_finalists (
  season_id uuid PRIMARY KEY REFERENCES seasons ON DELETE CASCADE,
  champion_team_id uuid,
  runner_up_team_id uuid
);

CREATE TABLE pinned_trades (
  trade_id uuid PRIMARY KEY REFERENCES transactions ON DELETE CASCADE,
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  title text NOT NULL
);
CREATE INDEX ON pinned_trades (league_id);

-- The tables below are derived after each sync and each commissioner edit. Their JSON has the contracts' types.

CREATE TABLE vault_summaries (
  league_id uuid PRIMARY KEY REFERENCES leagues ON DELETE CASCADE,
  -- year * 100 + week of the newest final game, or 0. A record is announced only when this advances.
  latest_week_key integer NOT NULL,
  banners jsonb NOT NULL,
  records jsonb NOT NULL,
  all_time_table jsonb NOT NULL
);

CREATE TABLE record_top_tens (
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  record_key text NOT NULL,
  entries jsonb NOT NULL,
  PRIMARY KEY (league_id, record_key)
);

CREATE TABLE head_to_head_records (
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  manager_id uuid NOT NULL,
  opponents jsonb NOT NULL,
  PRIMARY KEY (league_id, manager_id)
);

CREATE TABLE season_recaps (
  season_id uuid PRIMARY KEY REFERENCES seasons ON DELETE CASCADE,
  team_ids_by_finish uuid[] NOT NULL,
  recap jsonb NOT NULL
);

-- `board` is sent as it is stored.
CREATE TABLE draft_boards (
  season_id uuid PRIMARY KEY REFERENCES seasons ON DELETE CASCADE,
  board text NOT NULL
);
