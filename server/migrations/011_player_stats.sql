CREATE TABLE player_seasons (
  season_id uuid NOT NULL REFERENCES seasons ON DELETE CASCADE,
  player_id uuid NOT NULL,
  -- One element for each finalised week from week 1; null for a week that the player did not play.
  weekly_points double precision[] NOT NULL,
  form double precision,
  por double precision,
  PRIMARY KEY (season_id, player_id)
);

CREATE TABLE player_tables (
  season_id uuid PRIMARY KEY REFERENCES seasons ON DELETE CASCADE,
  -- A PlayerTable. It has about 100 kB of JSON, so it is compressed once instead of for each request.
  gzipped_json bytea NOT NULL
);

ALTER TABLE roster_stints
  -- The manager's team in end_year.
  ADD COLUMN last_team_id uuid NOT NULL,
  -- An Acquisition; null if the platform has no record of the move that started the stint.
  ADD COLUMN acquisition jsonb;
