import { FEED_CHANGE, FEED_NEW, type FeedChange, type Post } from '@rafters/contracts/feed';
import { describeTrade } from '@rafters/contracts/tradeText';
import type { Context } from '../../context';
import { notifyMembers, type LeagueNotice } from '../notifications/notifyMembers';

function createPostNotice({ id, threadId, authorId, content }: Post): Omit<LeagueNotice, 'leagueId'> | null {
  const feedFields = { category: 'feed', subject: { type: 'post', id } } as const;
  switch (content.kind) {
    case 'user':
      return {
        ...feedFields,
        actorUserId: authorId ?? undefined,
        title: content.poll ? 'started a poll' : 'posted',
        excerpt: content.body || 'Photo',
      };
    case 'trade':
      return {
        category: 'trades',
        subject: { type: 'trade', id: threadId },
        title: 'New trade',
        excerpt: describeTrade(content.trade),
      };
    case 'week': {
      const { week, topScore } = content.results;
      const excerpt = `Top score: ${topScore.team.name}, ${topScore.points.toFixed(2)}`;
      return { ...feedFields, title: `Week ${week} results are in`, excerpt };
    }
    case 'record': {
      const { title, holders, valueText } = content.record;
      const excerpt = `${title}: ${holders.map(holder => holder.name).join(' and ')}, ${valueText}`;
      return { ...feedFields, title: 'New league record', excerpt };
    }
    default:
      return null;
  }
}

/** Emits `feed:new` and notifies the league. Call it once for a post, after commit. */
export async function announcePost(context: Context, leagueId: string, post: Post): Promise<void> {
  context.realtime.emitToLeague(leagueId, FEED_NEW, { leagueId, post });
  const notice = createPostNotice(post);
  if (notice) await notifyMembers(context, [{ ...notice, leagueId }]);
}

export function emitFeedChange({ realtime }: Context, leagueId: string, change: FeedChange): void {
  realtime.emitToLeague(leagueId, FEED_CHANGE, { leagueId, change });
}
