import { queryRows, type Database } from '../../database/query';
import type { LeagueNotice } from './notifyMembers';

/** The recipients of one notice, and the names that it shows. */
export interface Audience {
  noticeIndex: number;
  leagueName: string;
  actorName: string | null;
  userIds: string[];
}

export function listAudiences(database: Database, notices: LeagueNotice[]): Promise<Audience[]> {
  const filters = notices.map((notice, index) => ({
    notice_index: index,
    league_id: notice.leagueId,
    category: notice.category,
    actor_user_id: notice.actorUserId,
    user_ids: notice.userIds,
  }));
  return queryRows(
    database,
    `SELECT notices.notice_index, leagues.name AS league_name,
       coalesce(managers.team_name, users.display_name) AS actor_name,
       ARRAY(
         SELECT recipients.user_id
         FROM memberships recipients
         WHERE recipients.league_id = notices.league_id
           AND recipients.manager_id IS NOT NULL
           AND recipients.user_id IS DISTINCT FROM notices.actor_user_id
           AND (notices.user_ids IS NULL OR recipients.user_id = ANY (notices.user_ids))
           AND NOT EXISTS (
             SELECT FROM push_prefs
             WHERE user_id = recipients.user_id AND category = notices.category AND NOT is_enabled
           )
           AND NOT EXISTS (
             SELECT FROM user_blocks WHERE blocker_id = recipients.user_id AND blocked_id = notices.actor_user_id
           )
       ) AS user_ids
     FROM json_to_recordset($1)
       AS notices (notice_index integer, league_id uuid, category text, actor_user_id uuid, user_ids uuid[])
     JOIN leagues ON leagues.id = notices.league_id
     LEFT JOIN users ON users.id = notices.actor_user_id
     LEFT JOIN memberships actors ON actors.league_id = notices.league_id AND actors.user_id = notices.actor_user_id
     LEFT JOIN managers ON managers.id = actors.manager_id`,
    [JSON.stringify(filters)],
  );
}
