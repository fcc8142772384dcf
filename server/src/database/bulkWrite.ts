import { memoize, snakeCase } from 'es-toolkit';
import { executeStatement, type Database } from './query';

// Table and column names come from source code. Values travel as one JSON parameter.

const toColumnName = memoize((propertyName: string) => snakeCase(propertyName));

function listColumns(row: object): string[] {
  return Object.keys(row).map(name => toColumnName(name));
}

function serializeRows(rows: object[]): string {
  const names = Object.keys(rows[0] ?? {}).map(property => ({ property, column: toColumnName(property) }));
  return JSON.stringify(
    rows.map(row => {
      const columnValues: Record<string, unknown> = {};
      for (const { property, column } of names)
        columnValues[column] = (row as Record<string, unknown>)[property];
      return columnValues;
    }),
  );
}

function buildInsert(table: string, columns: string[]): string {
  return `INSERT INTO ${table} (${columns.join()})
          SELECT ${columns.join()} FROM json_populate_recordset(NULL::${table}, $1)`;
}

/** Inserts `rows` with one statement. All rows have the same properties, which are the camelCase column names. */
export async function insertRows(database: Database, table: string, rows: object[]): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  await executeStatement(database, buildInsert(table, listColumns(firstRow)), [serializeRows(rows)]);
}

/** Like `insertRows`, but updates a stored row with the same `keyColumns` if its other columns differ. */
export async function upsertRows(
  database: Database,
  table: string,
  keyColumns: string[],
  rows: object[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = listColumns(firstRow);
  const valueColumns = columns.filter(column => !keyColumns.includes(column));
  const storedValues = valueColumns.map(column => `${table}.${column}`).join();
  const newValues = valueColumns.map(column => `excluded.${column}`).join();
  await executeStatement(
    database,
    `${buildInsert(table, columns)}
     ON CONFLICT (${keyColumns.join()}) DO UPDATE SET (${valueColumns.join()}) = ROW(${newValues})
     WHERE ROW(${storedValues}) IS DISTINCT FROM ROW(${newValues})`,
    [serializeRows(rows)],
  );
}
