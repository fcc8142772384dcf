import type { User } from '@rafters/contracts/auth';
import {
  executeStatement,
  queryColumn,
  queryOptionalRow,
  queryRow,
  type Database,
} from '../../database/query';

export const USER_COLUMNS = 'users.id, users.email, users.display_name, users.avatar_url, users.created_at';

export async function upsertCode(
  database: Database,
  email: string,
  codeHash: string,
  expiresAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [email, codeHash, expiresAt],
  );
}

/** Returns the attempt count including this attempt, or null if `email` has no unexpired code. */
export async function countCodeAttempt(database: Database, email: string, now: Date): Promise<number | null> {
  const [attemptCount] = await queryColumn<number>(
    database,
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND expires_at > $2
     RETURNING attempt_count`,
    [email, now],
  );
  return attemptCount ?? null;
}

export async function deleteMatchingCode(
  database: Database,
  email: string,
  codeHash: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2',
    [email, codeHash],
  );
  return rowCount > 0;
}

export async function deleteExpiredCodes(database: Database, now: Date): Promise<void> {
  await executeStatement(database, 'DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
}

export function upsertUserByEmail(database: Database, email: string, now: Date): Promise<User> {
  return queryRow(
    database,
    `INSERT INTO users (email, created_at) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET email = $1
     RETURNING ${USER_COLUMNS}`,
    [email, now],
  );
}

export function updateDisplayName(database: Database, userId: string, displayName: string): Promise<User> {
  return queryRow(database, `UPDATE users SET display_name = $2 WHERE id = $1 RETURNING ${USER_COLUMNS}`, [
    userId,
    displayName,
  ]);
}

export async function insertSession(
  database: Database,
  tokenHash: string,
  userId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    'INSERT INTO sessions (token_hash, user_id, created_at) VALUES ($1, $2, $3)',
    [tokenHash, userId, now],
  );
}

export function findSessionUser(
  database: Database,
  tokenHash: string,
): Promise<(User & { sessionId: string }) | null> {
  return queryOptionalRow(
    database,
    `SELECT sessions.id AS session_id, ${USER_COLUMNS}
     FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE sessions.token_hash = $1`,
    [tokenHash],
  );
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM sessions WHERE id = $1', [sessionId]);
}
