import { idSchema } from '@rafters/contracts/http';
import type { Entitlement, Receipt, Store } from '@rafters/contracts/purchases';
import {
  executeStatement,
  queryExists,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/query';
import type { Subscription } from './storeApi';

/** Returns the entitlement that is active at `now`, or else the latest one. */
export function findEntitlement(database: Database, userId: string, now: Date): Promise<Entitlement | null> {
  return queryOptionalRow(
    database,
    `SELECT product_id, store, expires_at, is_active AND expires_at > $2 AS is_active
     FROM entitlements WHERE user_id = $1
     ORDER BY is_active DESC, expires_at DESC LIMIT 1`,
    [userId, now],
  );
}

/** Returns false, and changes nothing, if the subscription belongs to another user. */
export async function upsertEntitlement(
  database: Database,
  userId: string,
  store: Store,
  { id, productId, isActive, expiresAt }: Subscription,
  now: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `INSERT INTO entitlements (store, subscription_id, user_id, product_id, is_active, expires_at, validated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (store, subscription_id) DO UPDATE SET is_active = $5, expires_at = $6, validated_at = $7
     WHERE entitlements.user_id = $3`,
    [store, id, userId, productId, isActive, expiresAt, now],
  );
  return rowCount > 0;
}

export async function deactivateEntitlement(
  database: Database,
  { store, token }: Receipt,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE entitlements SET is_active = false, expires_at = least(expires_at, $3), validated_at = $3
     WHERE store = $1 AND subscription_id = $2`,
    [store, token, now],
  );
}

/**
 * An entitlement is due daily, and an active one also from one hour before it expires. None is due 60 days after its
 * expiry, which is how long the stores retry a failed payment.
 */
export function listDueReceipts(database: Database, now: Date): Promise<(Receipt & { userId: string })[]> {
  return queryRows(
    database,
    `SELECT user_id, store, subscription_id AS token FROM entitlements
     WHERE expires_at + interval '60 days' > $1
       AND (validated_at + interval '24 hours' <= $1 OR (is_active AND expires_at - interval '1 hour' <= $1))`,
    [now],
  );
}

/** Returns whether `buyerId`, which is any text that a store returns, is an existing user other than `userId`. */
export function isAnotherUser(database: Database, buyerId: string | null, userId: string): Promise<boolean> {
  return queryExists(database, 'SELECT FROM users WHERE id = $1 AND id <> $2', [
    idSchema.safeParse(buyerId).data,
    userId,
  ]);
}
