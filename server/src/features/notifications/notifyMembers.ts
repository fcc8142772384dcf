import {
  NOTIFICATION_UPDATE,
  type NotificationSubject,
  type PushCategory,
  type PushPayload,
} from '@rafters/contracts/notifications';
import { keyBy } from 'es-toolkit';
import type { Context } from '../../context';
import { listAudiences, type Audience } from './audienceQueries';
import { deleteSubjectNotifications } from './queries';

const MAX_EXCERPT_LENGTH = 140;

/** Something that happened in a league. */
export interface LeagueNotice {
  leagueId: string;
  category: PushCategory;
  subject: NotificationSubject;
  /** With `actorUserId` it follows that member's name, as in "commented on your post". */
  title: string;
  /** A second line. If it quotes a member, call `eraseNotifications` when their content is removed. */
  excerpt?: string;
  /** The member who caused it. They are not notified. */
  actorUserId?: string;
  /** Restricts the recipients. The default is the whole league. */
  userIds?: string[];
}

export function getNotificationId({
  leagueId,
  category,
  subject,
}: Pick<LeagueNotice, 'leagueId' | 'category' | 'subject'>): string {
  return [leagueId, category, 'id' in subject ? subject.id : subject.type].join(':');
}

function createPayload(notice: LeagueNotice, { leagueName, actorName }: Audience): PushPayload {
  return {
    id: getNotificationId(notice),
    leagueId: notice.leagueId,
    leagueName,
    subject: notice.subject,
    actorUserId: notice.actorUserId ?? null,
    title: notice.actorUserId ? `${actorName ?? 'Someone'} ${notice.title}` : notice.title,
    excerpt: notice.excerpt ? Array.from(notice.excerpt).slice(0, MAX_EXCERPT_LENGTH).join('') : null,
  };
}

/**
 * Sends each notice to the members who have claimed a team, have its category enabled and have not blocked its actor.
 * Pass the notices of many leagues in one call. Call it after commit; a failure is logged and never fails the caller.
 */
export async function notifyMembers(
  { pool, pushGateway, logger }: Context,
  notices: LeagueNotice[],
): Promise<void> {
  if (notices.length === 0) return;
  try {
    const audiences = keyBy(await listAudiences(pool, notices), audience => audience.noticeIndex);
    await Promise.all(
      notices.flatMap((notice, index) => {
        const audience = audiences[index];
        if (!audience) return [];
        const payload = createPayload(notice, audience);
        return audience.userIds.map(userId => pushGateway.send(userId, notice.category, payload));
      }),
    );
  } catch (error) {
    logger.error({ err: error }, 'Sending notifications failed');
  }
}

/** Erases the notifications about `subject`, or only those that `actorUserId` caused. Call it after commit. */
export async function eraseNotifications(
  { pool, realtime }: Context,
  filter: Pick<LeagueNotice, 'leagueId' | 'subject' | 'actorUserId'>,
): Promise<void> {
  const erasedCount = await deleteSubjectNotifications(pool, filter);
  if (erasedCount > 0) realtime.emitToLeague(filter.leagueId, NOTIFICATION_UPDATE, {});
}
