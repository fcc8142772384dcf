import type { Pool } from 'pg';
import { waitForJobs } from './jobs';

/** Returns each table of the schema with its writable columns. */
export async function listTables(
  pool: Pool,
): Promise<{ name: string; columns: { name: string; type: string }[] }[]> {
  const { rows } = await pool.query(`
    SELECT table_name AS name, json_agg(json_build_object('name', column_name, 'type', udt_name)) AS columns
    FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
    WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND is_generated = 'NEVER'
    GROUP BY table_name`);
  return rows;
}

/** Returns the tables that lead to `users` through foreign keys: everything except NFL data and infrastructure. */
export async function listOwnedTables(pool: Pool) {
  const { rows } = await pool.query(`
    WITH RECURSIVE owned (id) AS (
      SELECT 'users'::regclass::oid UNION SELECT conrelid FROM pg_constraint JOIN owned ON confrelid = owned.id
    )
    SELECT id::regclass::text AS name FROM owned`);
  return (await listTables(pool)).filter(table => rows.some(row => row.name === table.name));
}

export async function listTablesContaining(pool: Pool, text: string): Promise<string[]> {
  const searches = (await listTables(pool)).map(
    ({ name }) => `SELECT '${name}' AS name FROM ${name} AS stored WHERE strpos(stored::text, $1) > 0`,
  );
  return (await pool.query(searches.join(' UNION '), [text])).rows.map(row => row.name);
}

/** Copies the owned tables into the schema `snapshot`. */
export async function takeDatabaseSnapshot(pool: Pool) {
  await waitForJobs(pool);
  const tables = await listOwnedTables(pool);
  await pool.query(
    [
      'CREATE SCHEMA snapshot',
      ...tables.map(({ name }) => `CREATE TABLE snapshot.${name} AS TABLE ${name}`),
    ].join(';'),
  );

  async function listChangedTables(): Promise<string[]> {
    await waitForJobs(pool);
    const selectChecksum = (table: string) => `(SELECT sum(hashtext(stored::text)) FROM ${table} AS stored)`;
    const comparisons = tables.map(
      ({ name }) =>
        `SELECT '${name}' AS name WHERE ${selectChecksum(name)} IS DISTINCT FROM ${selectChecksum(`snapshot.${name}`)}`,
    );
    return (await pool.query(comparisons.join(' UNION ALL '))).rows.map(row => row.name);
  }

  /** The replica role turns foreign keys off, and needs a superuser. */
  async function restoreTables() {
    const changedNames = await listChangedTables();
    const statements = tables
      .filter(({ name }) => changedNames.includes(name))
      .map(({ name, columns }) => {
        const columnList = columns.map(column => column.name).join();
        return `DELETE FROM ${name}; INSERT INTO ${name} (${columnList}) OVERRIDING SYSTEM VALUE SELECT ${columnList} FROM snapshot.${name}`;
      });
    await pool.query(
      ['BEGIN', 'SET LOCAL session_replication_role = replica', ...statements, 'COMMIT'].join(';'),
    );
  }

  return { tables, listChangedTables, restoreTables };
}
