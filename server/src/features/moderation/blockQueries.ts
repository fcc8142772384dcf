import type { BlockedUser } from '@rafters/contracts/moderation';
import { executeStatement, queryRows, type Database } from '../../database/query';
import type { LeagueAccess } from '../leagues/access';

/** Returns the users that `blockerId` has blocked, newest first. */
export function listBlockedUsers(database: Database, blockerId: string): Promise<BlockedUser[]> {
  return queryRows(
    database,
    `SELECT users.id AS user_id, display_name, users.avatar_url, user_blocks.created_at AS blocked_at, team_name
     FROM user_blocks JOIN users ON users.id = blocked_id
     LEFT JOIN managers ON managers.id = manager_id
     WHERE blocker_id = $1 ORDER BY blocked_at DESC, user_id`,
    [blockerId],
  );
}

export async function insertBlock(
  database: Database,
  { leagueId, userId }: LeagueAccess,
  blockedId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO user_blocks (blocker_id, blocked_id, manager_id, created_at)
     VALUES ($2, $3, (SELECT manager_id FROM memberships WHERE league_id = $1 AND user_id = $3), $4)
     ON CONFLICT DO NOTHING`,
    [leagueId, userId, blockedId, now],
  );
}

export async function deleteBlock(database: Database, blockerId: string, blockedId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM user_blocks WHERE blocker_id = $1 AND blocked_id = $2', [
    blockerId,
    blockedId,
  ]);
}
