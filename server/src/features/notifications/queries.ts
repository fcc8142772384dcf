import {
  MAX_NOTIFICATION_COUNT,
  type PushCategory,
  type PushPayload,
  type UserNotification,
} from '@rafters/contracts/notifications';
import { executeStatement, queryRows, type Database } from '../../database/query';
import type { LeagueNotice } from './notifyMembers';

/** One payload and all of its recipients. */
export interface Delivery {
  category: PushCategory;
  payload: PushPayload;
  userIds: string[];
}

/** A notification replaces the user's earlier one with the same id, also within `deliveries`. */
export async function upsertNotifications(
  database: Database,
  deliveries: Delivery[],
  now: Date,
): Promise<void> {
  const records = deliveries.map(({ category, payload, userIds }, index) => ({
    ...payload,
    category,
    userIds,
    index,
  }));
  await executeStatement(
    database,
    `INSERT INTO notifications
       (user_id, id, league_id, category, subject, actor_user_id, title, excerpt, is_read, created_at)
     SELECT DISTINCT ON (user_id, id)
       user_id, id, league_id, category, subject, "actorUserId", title, excerpt, false, $2
     FROM json_to_recordset($1) AS deliveries (
       index integer, id text, "leagueId" uuid, category text, subject jsonb, "actorUserId" uuid,
       title text, excerpt text, "userIds" uuid[]
     )
     JOIN memberships ON league_id = "leagueId" AND user_id = ANY ("userIds")
     ORDER BY user_id, id, index DESC
     ON CONFLICT (user_id, id) DO UPDATE
     SET actor_user_id = excluded.actor_user_id, title = excluded.title, excerpt = excluded.excerpt,
       is_read = false, created_at = excluded.created_at`,
    [JSON.stringify(records), now],
  );
}

export function listNotifications(database: Database, userId: string): Promise<UserNotification[]> {
  return queryRows(
    database,
    `SELECT notifications.id, league_id, leagues.name AS league_name, category, subject, actor_user_id,
       title, excerpt, is_read, notifications.created_at
     FROM notifications
     JOIN leagues ON leagues.id = league_id
     WHERE user_id = $1
     ORDER BY notifications.created_at DESC, notifications.id
     LIMIT $2`,
    [userId, MAX_NOTIFICATION_COUNT],
  );
}

/** Marks one notification as read, or all without `notificationId`. Returns the number that were unread. */
export function updateNotificationsToRead(
  database: Database,
  userId: string,
  notificationId?: string,
): Promise<number> {
  return executeStatement(
    database,
    'UPDATE notifications SET is_read = true WHERE user_id = $1 AND NOT is_read AND ($2::text IS NULL OR id = $2)',
    [userId, notificationId],
  );
}

export function deleteSubjectNotifications(
  database: Database,
  { leagueId, subject, actorUserId }: Pick<LeagueNotice, 'leagueId' | 'subject' | 'actorUserId'>,
): Promise<number> {
  return executeStatement(
    database,
    'DELETE FROM notifications WHERE league_id = $1 AND subject = $2 AND ($3::uuid IS NULL OR actor_user_id = $3)',
    [leagueId, subject, actorUserId],
  );
}

export async function deleteOldNotifications(database: Database, createdBefore: Date): Promise<void> {
  await executeStatement(database, 'DELETE FROM notifications WHERE created_at < $1', [createdBefore]);
}
