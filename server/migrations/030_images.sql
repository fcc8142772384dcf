CREATE TABLE images (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null for a profile picture.
  league_id uuid REFERENCES leagues ON DELETE CASCADE,
  uploader_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  width integer NOT NULL,
  height integer NOT NULL,
  jpeg bytea NOT NULL,
  -- An upload that nothing uses is deleted after a day.
  is_attached boolean NOT NULL,
  created_at timestamptz NOT NULL
);
-- JPEG data does not compress further.
ALTER TABLE images ALTER COLUMN jpeg SET STORAGE EXTERNAL;
CREATE INDEX ON images (league_id);
CREATE INDEX ON images (uploader_user_id);
CREATE INDEX ON images (created_at) WHERE NOT is_attached;

-- `summary` is a StoredImage.
CREATE VIEW image_summaries AS
SELECT id AS image_id, json_build_object('id', id, 'width', width, 'height', height) AS summary
FROM images;
