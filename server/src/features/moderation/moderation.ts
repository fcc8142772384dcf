import type { ReportRequest } from '@rafters/contracts/moderation';
import type { Context } from '../../context';
import { ApiError, createNotFoundError, requireFound } from '../../http/apiError';
import type { LeagueAccess } from '../leagues/access';
import { listMembers } from '../leagues/membershipQueries';
import { notifyMembers } from '../notifications/notifyMembers';
import { insertBlock } from './blockQueries';
import { findContentAuthorId, insertReport, isMemberOrAuthor } from './reportQueries';

/** Reports content to the commissioner. Repeating a report succeeds and changes nothing. */
export async function reportContent(
  context: Context,
  access: LeagueAccess,
  request: ReportRequest,
): Promise<void> {
  const { pool, clock } = context;
  const authorId = requireFound(
    await findContentAuthorId(pool, access.leagueId, request),
    request.contentType,
  );
  if (authorId === access.userId)
    throw new ApiError(409, 'own_content', `You can't report your own ${request.contentType}.`);
  if (!(await insertReport(pool, access, { ...request, authorId }, clock.getNow()))) return;

  const members = await listMembers(pool, access.leagueId);
  await notifyMembers(context, [
    {
      leagueId: access.leagueId,
      category: 'feed',
      subject: { type: 'reports' },
      title: `A ${request.contentType} was reported`,
      userIds: members.filter(member => member.isCommissioner).map(member => member.userId),
    },
  ]);
}

/** Blocks a user whom the blocker knows from this league. The block holds in every league. */
export async function blockUser(
  { pool, clock }: Context,
  access: LeagueAccess,
  blockedId: string,
): Promise<void> {
  if (blockedId === access.userId) throw new ApiError(409, 'own_account', "You can't block yourself.");
  if (!(await isMemberOrAuthor(pool, access.leagueId, blockedId))) throw createNotFoundError('member');
  await insertBlock(pool, access, blockedId, clock.getNow());
}
