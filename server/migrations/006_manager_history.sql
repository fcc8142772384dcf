-- A merged manager keeps their row, so that the merge can be undone.
ALTER TABLE managers ADD COLUMN merged_into_id uuid REFERENCES managers ON DELETE CASCADE;
CREATE INDEX ON managers (merged_into_id) WHERE merged_into_id IS NOT NULL;

-- teams.manager_id is derived from these: the commissioner's choice or else the platform's owner, after merges.
ALTER TABLE teams ADD COLUMN platform_manager_id uuid NOT NULL, ADD COLUMN assigned_manager_id uuid;

-- Follows merges to the manager who has the history today.
CREATE FUNCTION resolve_manager_id(manager_id uuid) RETURNS uuid LANGUAGE sql STABLE STRICT AS $$
  SELECT coalesce(resolve_manager_id(merged_into_id), id) FROM managers WHERE id = manager_id
$$;
