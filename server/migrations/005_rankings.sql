CREATE TABLE power_rankings (
  team_id uuid PRIMARY KEY REFERENCES teams ON DELETE CASCADE,
  rank integer NOT NULL,
  rank_change integer,
  score double precision NOT NULL,
  z_scores jsonb NOT NULL,
  all_play_record jsonb NOT NULL,
  points_per_game double precision NOT NULL
);
