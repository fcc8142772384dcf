import { hash } from 'node:crypto';
import { camelCase, memoize } from 'es-toolkit';
import pg from 'pg';

/** The pool, or the client of a transaction. */
export type Database = pg.Pool | pg.PoolClient;

/** SQL text, or the result of `prepareStatement`. */
type Statement = string | { name: string; text: string };

/**
 * Makes each connection keep its plan for `text`, for frequent reads that take longer to plan than to run. A kept plan ignores
 * parameter values, so do not use it with an optional filter such as `$1 IS NULL OR ...`.
 */
export const prepareStatement = memoize((text: string): Statement => ({ name: hash('sha1', text), text }));

const toPropertyName = memoize((columnName: string) => camelCase(columnName));

/** Runs `sql` and returns its rows with camelCase property names. */
export async function queryRows<Row>(
  database: Database,
  sql: Statement,
  values: unknown[] = [],
): Promise<Row[]> {
  const statement = typeof sql === 'string' ? { text: sql } : sql;
  const result = await database.query({ ...statement, values, rowMode: 'array' });
  const propertyNames = result.fields.map(field => toPropertyName(field.name));
  return result.rows.map(columns => {
    const row: Record<string, unknown> = {};
    propertyNames.forEach((name, index) => (row[name] = columns[index]));
    return row as Row;
  });
}

export async function queryOptionalRow<Row>(
  database: Database,
  sql: Statement,
  values: unknown[] = [],
): Promise<Row | null> {
  const [row] = await queryRows<Row>(database, sql, values);
  return row ?? null;
}

/** For statements that always return a row. */
export async function queryRow<Row>(database: Database, sql: string, values: unknown[] = []): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, sql, values);
  if (row === null) throw new Error(`Expected one row, received none from: ${sql}`);
  return row;
}

/** Returns the first column of each row. */
export async function queryColumn<Value>(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Value[]> {
  const result = await database.query<[Value]>({ text: sql, values, rowMode: 'array' });
  return result.rows.map(([value]) => value);
}

/** Returns whether `sql` returns any row. */
export async function queryExists(database: Database, sql: string, values: unknown[] = []): Promise<boolean> {
  const result = await database.query(sql, values);
  return result.rows.length > 0;
}

/** Runs `sql` and returns the number of rows that it changed. */
export async function executeStatement(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<number> {
  const result = await database.query(sql, values);
  return result.rowCount ?? 0;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
