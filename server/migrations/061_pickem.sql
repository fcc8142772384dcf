-- Keyed by year, because a contest can start before its season exists on the platform.
CREATE TABLE contests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  year integer NOT NULL,
  type text NOT NULL CHECK (type IN ('weekly', 'survivor', 'season')),
  matchup_source text CHECK (matchup_source IN ('league', 'nfl')),
  first_week integer NOT NULL,
  CHECK ((type = 'weekly') = (matchup_source IS NOT NULL)),
  CONSTRAINT contests_one_per_type_and_year UNIQUE (league_id, year, type)
);

-- What each weekly contest offers to pick. A choice is an NFL team's code or a league team's id.
CREATE VIEW weekly_games AS
SELECT contests.id AS contest_id, league_id, contests.year, 'nfl' AS matchup_source, nfl_games.id AS game_id, week,
  kickoff_at AS locks_at, result, home_team AS home_choice, away_team AS away_choice
FROM contests
JOIN nfl_games ON nfl_games.year = contests.year AND week >= first_week
WHERE matchup_source = 'nfl'
UNION ALL
SELECT contests.id, contests.league_id, contests.year, 'league', matchups.id::text, week,
  nfl_week.first_kickoff_at, result, home_team_id::text, away_team_id::text
FROM contests
JOIN seasons USING (league_id, year)
JOIN matchups ON season_id = seasons.id AND week >= first_week
-- A week without an NFL schedule has no lock, so it offers nothing.
JOIN LATERAL (
  SELECT first_kickoff_at FROM nfl_weeks WHERE year = contests.year AND week = matchups.week
) AS nfl_week ON true
WHERE matchup_source = 'league';

-- A pick stores neither its lock nor its result. Both follow from its game or question, so they cannot be outdated.
CREATE TABLE weekly_picks (
  contest_id uuid NOT NULL REFERENCES contests ON DELETE CASCADE,
  -- A game_id of weekly_games.
  game_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  choice text NOT NULL,
  picked_at timestamptz NOT NULL,
  PRIMARY KEY (contest_id, game_id, user_id)
);
CREATE INDEX ON weekly_picks (user_id);

CREATE TABLE survivor_picks (
  contest_id uuid NOT NULL REFERENCES contests ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  week integer NOT NULL,
  -- An NFL team's code.
  choice text NOT NULL,
  picked_at timestamptz NOT NULL,
  PRIMARY KEY (contest_id, user_id, week),
  CONSTRAINT survivor_picks_one_use_per_team UNIQUE (user_id, contest_id, choice)
);

-- A pick whose game has moved to another week is void, like one whose game was cancelled.
CREATE VIEW survivor_results AS
SELECT contest_id, user_id, survivor_picks.week, choice, kickoff_at AS locks_at,
  CASE
    WHEN nfl_games.id IS NULL OR result IN ('tie', 'cancelled') THEN 'void'
    WHEN result IS NULL THEN 'pending'
    WHEN (result = 'home') = (choice = home_team) THEN 'won'
    ELSE 'lost'
  END AS result
FROM survivor_picks
JOIN contests ON contests.id = contest_id
LEFT JOIN nfl_games
  ON nfl_games.year = contests.year AND nfl_games.week = survivor_picks.week AND choice IN (home_team, away_team);

CREATE TABLE prediction_questions (
  id uuid PRIMARY KEY,
  contest_id uuid NOT NULL REFERENCES contests ON DELETE CASCADE,
  question_index integer NOT NULL,
  kind text NOT NULL CHECK (kind IN ('champion', 'most_points', 'last_place', 'custom')),
  prompt text NOT NULL,
  -- Empty if the choices are the league's managers.
  options text[] NOT NULL,
  -- The correct choices. Null until the question is settled, and empty if it is void.
  answers text[]
);
CREATE INDEX ON prediction_questions (contest_id);

CREATE TABLE prediction_picks (
  question_id uuid NOT NULL REFERENCES prediction_questions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- One of the question's options, or a manager's id.
  choice text NOT NULL,
  picked_at timestamptz NOT NULL,
  PRIMARY KEY (question_id, user_id)
);
CREATE INDEX ON prediction_picks (user_id);

-- Follows manager merges for a pick or answer of a question without options.
CREATE FUNCTION resolve_choice(choice text, options text[]) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT CASE WHEN options = '{}' THEN coalesce(resolve_manager_id(choice::uuid)::text, choice) ELSE choice END
$$;

-- Recounted from the picks by each settlement. Predictions have week 0.
CREATE TABLE pick_scores (
  contest_id uuid NOT NULL REFERENCES contests ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  week integer NOT NULL,
  points integer NOT NULL,
  PRIMARY KEY (contest_id, user_id, week)
);
CREATE INDEX ON pick_scores (user_id);

CREATE TABLE pick_reminders (
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  year integer NOT NULL,
  week integer NOT NULL,
  PRIMARY KEY (league_id, user_id, year, week)
);
CREATE INDEX ON pick_reminders (user_id);
