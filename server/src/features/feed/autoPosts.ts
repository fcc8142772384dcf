import type { BrokenRecord } from '@rafters/contracts/autoPosts';
import { FEED_NEW } from '@rafters/contracts/feed';
import type { Context } from '../../context';
import { insertAutoPost, type AutoPost } from './autoPostQueries';
import { getPost } from './postQueries';

/** Stores and announces `autoPost`, unless its event already has a post. */
export async function publishAutoPost(context: Context, leagueId: string, autoPost: AutoPost): Promise<void> {
  const postId = await insertAutoPost(context.pool, leagueId, autoPost, context.clock.getNow());
  if (!postId) return;
  context.realtime.emitToLeague(leagueId, FEED_NEW, {
    leagueId,
    post: await getPost(context, leagueId, postId),
  });
}

/** Posts `record` once for each `eventKey`. The caller decides whether the record is new. */
export function postBrokenRecord(
  context: Context,
  leagueId: string,
  eventKey: string,
  record: BrokenRecord,
): Promise<void> {
  return publishAutoPost(context, leagueId, { kind: 'record', eventKey, details: record });
}
