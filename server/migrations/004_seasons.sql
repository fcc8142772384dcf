CREATE TABLE seasons (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  connection_id uuid NOT NULL REFERENCES platform_connections ON DELETE CASCADE,
  year integer NOT NULL,
  external_season_id text NOT NULL,
  status text NOT NULL CHECK (status IN ('preseason', 'in_season', 'complete')),
  format text NOT NULL CHECK (format IN ('redraft', 'keeper', 'dynasty')),
  coverage text NOT NULL CHECK (coverage IN ('full', 'partial', 'scores_only')),
  scoring jsonb NOT NULL,
  roster_slots jsonb NOT NULL,
  last_regular_week integer NOT NULL,
  weeks_total integer NOT NULL,
  last_final_week integer NOT NULL,
  playoff_team_count integer NOT NULL,
  has_median_games boolean NOT NULL,
  is_best_ball boolean NOT NULL,
  champion_team_id uuid,
  runner_up_team_id uuid,
  -- While true, a sync leaves champion_team_id and runner_up_team_id as the commissioner set them.
  is_champion_overridden boolean NOT NULL DEFAULT false,
  -- True from an import until every feature has recalculated from it.
  needs_recalculation boolean NOT NULL,
  UNIQUE (league_id, year)
);
CREATE INDEX ON seasons (connection_id);

CREATE TABLE teams (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  season_id uuid NOT NULL REFERENCES seasons ON DELETE CASCADE,
  external_team_id text NOT NULL,
  manager_id uuid NOT NULL REFERENCES managers ON DELETE CASCADE,
  name text NOT NULL,
  owner_name text,
  avatar_url text,
  division text,
  wins integer NOT NULL,
  losses integer NOT NULL,
  ties integer NOT NULL,
  points_for numeric NOT NULL,
  points_against numeric NOT NULL,
  standing_rank integer NOT NULL,
  -- The finish after the playoffs, where the platform decides one.
  final_rank integer,
  playoff_odds numeric,
  UNIQUE (season_id, external_team_id)
);
CREATE INDEX ON teams (manager_id);

ALTER TABLE seasons
  ADD FOREIGN KEY (champion_team_id) REFERENCES teams DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (runner_up_team_id) REFERENCES teams DEFERRABLE INITIALLY DEFERRED;
CREATE INDEX ON seasons (champion_team_id);
CREATE INDEX ON seasons (runner_up_team_id);

-- `summary` is a TeamSummary.
CREATE VIEW team_summaries AS
SELECT teams.id AS team_id, teams.season_id, teams.manager_id,
  json_build_object(
    'teamId', teams.id, 'managerId', teams.manager_id, 'name', teams.name,
    'avatarUrl', teams.avatar_url, 'colorIndex', managers.color_index
  ) AS summary
FROM teams
JOIN managers ON managers.id = teams.manager_id;

-- The tables below are written only by the importer and deleted only with their season. Teams and players are never
-- deleted on their own, so those columns have no foreign key, which would cost a lookup per row and an index each.

-- The latest roster of each team.
CREATE TABLE roster_players (
  season_id uuid NOT NULL REFERENCES seasons ON DELETE CASCADE,
  team_id uuid NOT NULL,
  player_id uuid NOT NULL,
  PRIMARY KEY (season_id, team_id, player_id)
);

-- One row for each team and week, also without an opponent. The week after last_final_week holds live points.
CREATE TABLE team_weeks (
  season_id uuid NOT NULL REFERENCES seasons ON DELETE CASCADE,
  week integer NOT NULL,
  team_id uuid NOT NULL,
  points numeric NOT NULL,
  PRIMARY KEY (season_id, week, team_id)
);

CREATE TABLE weekly_scores (
  season_id uuid NOT NULL REFERENCES seasons ON DELETE CASCADE,
  week integer NOT NULL,
  team_id uuid NOT NULL,
  player_id uuid NOT NULL,
  points numeric NOT NULL,
  is_starter boolean NOT NULL,
  -- An index into seasons.roster_slots; null on the bench, and on platforms without slots.
  slot_index integer,
  PRIMARY KEY (season_id, week, team_id, player_id)
);
CREATE INDEX ON weekly_scores (season_id, player_id);

-- One row for each result. A two-week final is one row with week_count 2 and the total points.
CREATE TABLE matchups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  season_id uuid NOT NULL REFERENCES seasons ON DELETE CASCADE,
  week integer NOT NULL,
  week_count integer NOT NULL,
  kind text NOT NULL CHECK (kind IN ('regular', 'playoff', 'consolation')),
  home_team_id uuid NOT NULL,
  away_team_id uuid NOT NULL,
  home_points numeric NOT NULL,
  away_points numeric NOT NULL,
  -- The official result, which can contradict the points. Null until the matchup is final.
  result text CHECK (result IN ('home', 'away', 'tie')),
  UNIQUE (season_id, week, home_team_id, away_team_id)
);
CREATE INDEX ON matchups (home_team_id);

-- The championship bracket, with its placement games.
CREATE TABLE playoff_games (
  season_id uuid NOT NULL REFERENCES seasons ON DELETE CASCADE,
  game_number integer NOT NULL,
  round integer NOT NULL,
  week integer NOT NULL,
  -- The finish that the winner earns: 1 for the final, 3 for the third-place game; otherwise null.
  winner_rank integer,
  home_team_id uuid,
  away_team_id uuid,
  winner_team_id uuid,
  PRIMARY KEY (season_id, game_number)
);

CREATE TABLE transactions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  season_id uuid NOT NULL REFERENCES seasons ON DELETE CASCADE,
  league_id uuid NOT NULL,
  external_id text NOT NULL,
  type text NOT NULL CHECK (type IN ('trade', 'waiver', 'free_agent', 'commissioner')),
  -- Offseason moves have week 1.
  week integer NOT NULL,
  executed_at timestamptz NOT NULL,
  waiver_bid numeric,
  UNIQUE (season_id, external_id)
);
CREATE INDEX ON transactions (league_id, executed_at, id);
CREATE INDEX transactions_trades ON transactions (league_id, executed_at, id) WHERE type = 'trade';

CREATE TABLE transaction_assets (
  transaction_id uuid NOT NULL REFERENCES transactions ON DELETE CASCADE,
  asset_index integer NOT NULL,
  kind text NOT NULL CHECK (kind IN ('player', 'pick', 'budget')),
  -- Null means free agency.
  from_team_id uuid,
  to_team_id uuid,
  player_id uuid,
  pick_year integer,
  pick_round integer,
  -- The team, in the transaction's season, whose draft position the pick has.
  pick_original_team_id uuid,
  budget_amount numeric,
  PRIMARY KEY (transaction_id, asset_index)
);

CREATE TABLE draft_picks (
  season_id uuid NOT NULL REFERENCES seasons ON DELETE CASCADE,
  external_draft_id text NOT NULL,
  -- The overall number within the draft, from 1.
  pick_number integer NOT NULL,
  round integer NOT NULL,
  team_id uuid NOT NULL,
  -- The team whose draft position the pick has, where the platform says so.
  original_team_id uuid,
  player_id uuid NOT NULL,
  auction_price numeric,
  is_keeper boolean NOT NULL,
  PRIMARY KEY (season_id, external_draft_id, pick_number)
);

-- An unbroken run of weeks that a player spent with one manager, across seasons. Both ends are inclusive.
CREATE TABLE roster_stints (
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  player_id uuid NOT NULL,
  manager_id uuid NOT NULL,
  start_year integer NOT NULL,
  start_week integer NOT NULL,
  end_year integer NOT NULL,
  end_week integer NOT NULL,
  week_count integer NOT NULL,
  PRIMARY KEY (league_id, player_id, manager_id, start_year, start_week)
);
