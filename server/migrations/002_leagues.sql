CREATE TABLE leagues (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  avatar_url text,
  commissioner_user_id uuid NOT NULL REFERENCES users,
  invite_code text NOT NULL UNIQUE,
  points_for_weight integer NOT NULL DEFAULT 40,
  all_play_weight integer NOT NULL DEFAULT 40,
  form_weight integer NOT NULL DEFAULT 20,
  sync_state text NOT NULL CHECK (sync_state IN ('idle', 'syncing', 'error')),
  sync_error text,
  sync_error_code text,
  sync_started_at timestamptz NOT NULL,
  last_synced_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK (points_for_weight + all_play_weight + form_weight = 100)
);
CREATE INDEX ON leagues (commissioner_user_id);
CREATE INDEX ON leagues (sync_state, sync_started_at);

CREATE TABLE platform_connections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  platform text NOT NULL,
  -- The id of the newest known season.
  external_league_id text NOT NULL,
  -- The primary connection is where the league plays today.
  is_primary boolean NOT NULL,
  -- The range of years to import. A null last_year follows renewals.
  first_year integer NOT NULL,
  last_year integer
);
CREATE INDEX ON platform_connections (league_id);
CREATE UNIQUE INDEX platform_connections_one_primary ON platform_connections (league_id) WHERE is_primary;
CREATE INDEX ON platform_connections (platform, external_league_id);

-- A person across seasons. A team without an owner has a manager of its own with a null owner_name.
CREATE TABLE managers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  external_key text NOT NULL,
  color_index integer NOT NULL,
  -- Copied from the manager's teams on each sync. The years are null for a manager without teams.
  team_name text NOT NULL,
  owner_name text,
  avatar_url text,
  first_year integer,
  last_year integer,
  UNIQUE (league_id, external_key)
);

-- A row without manager_id is a guest, unless the user is the commissioner.
CREATE TABLE memberships (
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  manager_id uuid REFERENCES managers ON DELETE SET NULL,
  joined_at timestamptz NOT NULL,
  PRIMARY KEY (league_id, user_id),
  CONSTRAINT memberships_one_user_per_manager UNIQUE (manager_id)
);
CREATE INDEX ON memberships (user_id);

CREATE VIEW league_roles AS
SELECT memberships.league_id, memberships.user_id, memberships.manager_id, memberships.joined_at,
  CASE
    WHEN leagues.commissioner_user_id = memberships.user_id THEN 'commissioner'
    WHEN memberships.manager_id IS NOT NULL THEN 'member'
    ELSE 'guest'
  END AS role
FROM memberships
JOIN leagues ON leagues.id = memberships.league_id;

-- `summary` is a ManagerSummary.
CREATE VIEW manager_summaries AS
SELECT id AS manager_id, league_id,
  json_build_object('managerId', id, 'name', team_name, 'avatarUrl', avatar_url, 'colorIndex', color_index) AS summary
FROM managers;

CREATE TABLE season_imports (
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  year integer NOT NULL,
  connection_id uuid NOT NULL REFERENCES platform_connections ON DELETE CASCADE,
  external_season_id text NOT NULL,
  state text NOT NULL CHECK (state IN ('waiting', 'importing', 'imported', 'failed')),
  progress numeric NOT NULL DEFAULT 0,
  error text,
  imported_at timestamptz,
  -- When the season was first imported as complete.
  completed_at timestamptz,
  -- True if an optional request of the last import failed, so that the next sync fetches the whole season.
  needs_refetch boolean NOT NULL DEFAULT false,
  -- A hash of the imported content. A sync that fetches the same content writes nothing.
  content_hash text,
  PRIMARY KEY (league_id, year)
);
CREATE INDEX ON season_imports (connection_id);
CREATE INDEX ON season_imports (external_season_id);

-- One token bucket for each platform, shared by all instances. full_at is when the bucket will be full again.
CREATE UNLOGGED TABLE request_budgets (
  name text PRIMARY KEY,
  full_at timestamptz NOT NULL
);
