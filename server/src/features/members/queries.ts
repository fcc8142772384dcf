import { executeStatement, queryOptionalRow, type Database } from '../../database/query';
import { requireFound } from '../../http/apiError';
import { generateInviteCode } from '../leagues/inviteCode';

export interface LockedLeague {
  name: string;
  commissionerUserId: string;
}

/** Serializes changes to a league's members until the transaction ends. */
export async function lockLeague(transaction: Database, leagueId: string): Promise<LockedLeague> {
  const league = await queryOptionalRow<LockedLeague>(
    transaction,
    'SELECT name, commissioner_user_id FROM leagues WHERE id = $1 FOR NO KEY UPDATE',
    [leagueId],
  );
  return requireFound(league, 'league');
}

export async function deleteMembership(database: Database, leagueId: string, userId: string): Promise<void> {
  const row = await queryOptionalRow(
    database,
    'DELETE FROM memberships WHERE league_id = $1 AND user_id = $2 RETURNING user_id',
    [leagueId, userId],
  );
  requireFound(row, 'member');
}

export async function releaseClaim(database: Database, leagueId: string, userId: string): Promise<void> {
  const row = await queryOptionalRow(
    database,
    'UPDATE memberships SET manager_id = NULL WHERE league_id = $1 AND user_id = $2 RETURNING user_id',
    [leagueId, userId],
  );
  requireFound(row, 'member');
}

/** Guests came in with the old code, so they are removed with it. */
export async function replaceInviteCode(database: Database, leagueId: string): Promise<void> {
  await executeStatement(database, 'UPDATE leagues SET invite_code = $2 WHERE id = $1', [
    leagueId,
    generateInviteCode(),
  ]);
  await executeStatement(
    database,
    `DELETE FROM memberships
     WHERE league_id = $1 AND user_id IN (SELECT user_id FROM league_roles WHERE league_id = $1 AND role = 'guest')`,
    [leagueId],
  );
}

export async function transferCommissionerRole(
  database: Database,
  leagueId: string,
  userId: string,
): Promise<void> {
  const row = await queryOptionalRow(
    database,
    `UPDATE leagues SET commissioner_user_id = $2
     WHERE id = $1 AND EXISTS (SELECT FROM league_roles WHERE league_id = $1 AND user_id = $2 AND role <> 'guest')
     RETURNING id`,
    [leagueId, userId],
  );
  requireFound(row, 'member');
}

export async function deleteLeague(database: Database, leagueId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM leagues WHERE id = $1', [leagueId]);
}
