import type { User } from '@rafters/contracts/auth';
import type { SocialProvider } from '@rafters/contracts/socialLogin';
import {
  executeStatement,
  queryColumn,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../../database/query';
import { USER_COLUMNS } from '../auth/queries';
import type { SocialProfile } from './profile';

interface Identity {
  provider: SocialProvider;
  subject: string;
}

export async function findIdentityUserId(
  database: Database,
  { provider, subject }: Identity,
): Promise<string | null> {
  const [userId] = await queryColumn<string>(
    database,
    'SELECT user_id FROM social_identities WHERE provider = $1 AND subject = $2',
    [provider, subject],
  );
  return userId ?? null;
}

/** Returns the user's id. A null `verifiedEmail` conflicts with no row, so it always creates a user. */
export async function upsertProfileUser(
  database: Database,
  profile: SocialProfile,
  now: Date,
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    database,
    `INSERT INTO users (email, display_name, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET display_name = coalesce(users.display_name, $2)
     RETURNING id`,
    [profile.verifiedEmail, profile.displayName, now],
  );
  return id;
}

export async function upsertIdentity(
  database: Database,
  { provider, subject }: Identity,
  userId: string,
  encryptedRefreshToken: string | null,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO social_identities (provider, subject, user_id, encrypted_refresh_token) VALUES ($1, $2, $3, $4)
     ON CONFLICT (provider, subject) DO UPDATE SET encrypted_refresh_token = $4`,
    [provider, subject, userId, encryptedRefreshToken],
  );
}

export function listRefreshTokens(
  database: Database,
  userId: string,
): Promise<{ provider: SocialProvider; encryptedRefreshToken: string }[]> {
  return queryRows(
    database,
    `SELECT provider, encrypted_refresh_token FROM social_identities
     WHERE user_id = $1 AND encrypted_refresh_token IS NOT NULL`,
    [userId],
  );
}

export async function insertReturnCode(
  database: Database,
  codeHash: string,
  userId: string,
  expiresAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    'INSERT INTO social_return_codes (code_hash, user_id, expires_at) VALUES ($1, $2, $3)',
    [codeHash, userId, expiresAt],
  );
}

/** Returns the user of the deleted code, or null if no unexpired code has `codeHash`. */
export function deleteReturnCode(database: Database, codeHash: string, now: Date): Promise<User | null> {
  return queryOptionalRow(
    database,
    `DELETE FROM social_return_codes USING users
     WHERE users.id = user_id AND code_hash = $1 AND expires_at > $2
     RETURNING ${USER_COLUMNS}`,
    [codeHash, now],
  );
}

export async function deleteExpiredReturnCodes(database: Database, now: Date): Promise<void> {
  await executeStatement(database, 'DELETE FROM social_return_codes WHERE expires_at <= $1', [now]);
}
