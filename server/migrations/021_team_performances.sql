-- The columns are those of a ManagerSeason.
CREATE TABLE team_performances (
  team_id uuid PRIMARY KEY REFERENCES teams ON DELETE CASCADE,
  luck numeric NOT NULL,
  lineup_points numeric NOT NULL,
  best_lineup_points numeric NOT NULL
);
