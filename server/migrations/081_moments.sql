CREATE TABLE moments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  year integer NOT NULL,
  -- Null for the offseason.
  week integer,
  title text NOT NULL,
  body text NOT NULL,
  image_id uuid REFERENCES images ON DELETE SET NULL,
  author_user_id uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON moments (league_id);
CREATE INDEX ON moments (image_id);
CREATE INDEX ON moments (author_user_id);
