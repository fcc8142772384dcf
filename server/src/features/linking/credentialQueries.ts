import type { Platform } from '@rafters/contracts/linking';
import { executeStatement, queryColumn, queryRow, type Database } from '../../database/query';

interface SignInOwner {
  userId: string;
  platform: Platform;
}

/** Replaces the user's pending sign-in for the platform, and returns the new one's id. */
export async function replaceSignIn(
  database: Database,
  { userId, platform }: SignInOwner,
  encryptedCredentials: string,
  expiresAt: Date,
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    database,
    `WITH replaced_sign_ins AS (DELETE FROM platform_sign_ins WHERE user_id = $1 AND platform = $2)
     INSERT INTO platform_sign_ins (user_id, platform, encrypted_credentials, expires_at) VALUES ($1, $2, $3, $4)
     RETURNING id`,
    [userId, platform, encryptedCredentials, expiresAt],
  );
  return id;
}

/** Returns the encrypted credentials of a sign-in that has not expired. */
export async function findSignInCredentials(
  database: Database,
  signInId: string,
  { userId, platform }: SignInOwner,
  now: Date,
): Promise<string | undefined> {
  const [encryptedCredentials] = await queryColumn<string>(
    database,
    `SELECT encrypted_credentials FROM platform_sign_ins
     WHERE id = $1 AND user_id = $2 AND platform = $3 AND expires_at > $4`,
    [signInId, userId, platform, now],
  );
  return encryptedCredentials;
}

/** Moves a sign-in's credentials to a connection. The sign-in's user must be in the connection's league. */
export async function attachSignIn(
  database: Database,
  signInId: string,
  connectionId: string,
): Promise<void> {
  await executeStatement(
    database,
    `WITH sign_in AS (DELETE FROM platform_sign_ins WHERE id = $1 RETURNING user_id, encrypted_credentials)
     INSERT INTO platform_credentials (connection_id, league_id, user_id, encrypted_credentials)
     SELECT id, league_id, user_id, encrypted_credentials FROM platform_connections, sign_in WHERE id = $2
     ON CONFLICT (connection_id)
     DO UPDATE SET user_id = excluded.user_id, encrypted_credentials = excluded.encrypted_credentials`,
    [signInId, connectionId],
  );
}

export async function deleteExpiredSignIns(database: Database, now: Date): Promise<void> {
  await executeStatement(database, 'DELETE FROM platform_sign_ins WHERE expires_at <= $1', [now]);
}
