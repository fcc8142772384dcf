-- A PlayoffOutlook. Like playoff_odds, it is null outside the regular season.
ALTER TABLE teams ADD COLUMN playoff_outlook jsonb;
