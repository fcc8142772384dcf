-- The NFL regular season, shared by all leagues.
CREATE TABLE nfl_games (
  -- ESPN's id, which a rescheduled game keeps.
  id text PRIMARY KEY,
  year integer NOT NULL,
  week integer NOT NULL,
  home_team text NOT NULL,
  away_team text NOT NULL,
  -- The time that ESPN lists. It can be a placeholder, so it decides when to poll and never when to lock.
  listed_at timestamptz NOT NULL,
  -- Null while the time is undecided or the game is postponed.
  kickoff_at timestamptz,
  status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'postponed', 'live', 'final', 'cancelled')),
  home_score integer,
  away_score integer,
  -- Each is a WinLossRecord.
  home_record jsonb,
  away_record jsonb,
  result text GENERATED ALWAYS AS (
    CASE
      WHEN status = 'cancelled' THEN 'cancelled'
      WHEN status <> 'final' THEN NULL
      WHEN home_score > away_score THEN 'home'
      WHEN home_score < away_score THEN 'away'
      ELSE 'tie'
    END
  ) STORED
);
CREATE INDEX ON nfl_games (year, week);
CREATE INDEX ON nfl_games (year, listed_at);

CREATE VIEW nfl_weeks AS
SELECT year, week,
  min(kickoff_at) AS first_kickoff_at,
  -- Unknown while any game that will be played has no kickoff.
  CASE WHEN bool_and(kickoff_at IS NOT NULL OR result IS NOT NULL) THEN max(kickoff_at) END AS last_kickoff_at,
  -- The morning after the last game, when screens move on to the next week.
  max(listed_at) + interval '12 hours' AS ends_at,
  bool_and(result IS NOT NULL) AS is_finished
FROM nfl_games
GROUP BY year, week;

-- An outbox. A row commits with each change to a week's games, and is deleted once leagues have the new points.
CREATE TABLE nfl_week_changes (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  year integer NOT NULL,
  week integer NOT NULL
);
