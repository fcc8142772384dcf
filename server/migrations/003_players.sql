CREATE TABLE players (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  position text,
  eligible_positions text[] NOT NULL DEFAULT '{}',
  nfl_team text,
  jersey_number integer,
  birth_date date,
  rookie_year integer,
  injury_status text,
  -- The ids that the catalogue lists for other platforms, by platform. Unlike player_external_ids, they are unverified.
  listed_ids jsonb NOT NULL DEFAULT '{}',
  -- The catalogue's flag. Many retired players keep it and only lose their nfl_team.
  is_active boolean NOT NULL DEFAULT false
);

CREATE TABLE player_external_ids (
  platform text NOT NULL,
  external_id text NOT NULL,
  player_id uuid NOT NULL REFERENCES players ON DELETE CASCADE,
  PRIMARY KEY (platform, external_id)
);
CREATE INDEX ON player_external_ids (player_id);

-- `summary` is a PlayerSummary.
CREATE VIEW player_summaries AS
SELECT id AS player_id,
  json_build_object(
    'playerId', id, 'name', name, 'position', position, 'nflTeam', nfl_team, 'jerseyNumber', jersey_number
  ) AS summary
FROM players;

-- When each league-independent data set was last downloaded.
CREATE TABLE nfl_downloads (
  name text PRIMARY KEY,
  downloaded_at timestamptz NOT NULL
);
