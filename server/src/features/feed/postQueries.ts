import type { BrokenRecord, WeekResults } from '@rafters/contracts/autoPosts';
import type { PollVote, Post, PostContent } from '@rafters/contracts/feed';
import type { Page } from '@rafters/contracts/http';
import type { TradeSummary } from '@rafters/contracts/trades';
import type { Context } from '../../context';
import { queryRows } from '../../database/query';
import { requireFound } from '../../http/apiError';
import { signImage } from '../images/imageUrls';
import type { StoredImage } from '../images/queries';
import { buildReactionsSubquery } from './reactionQueries';

export const FEED_PAGE_SIZE = 15;

interface PostRow extends Omit<Post, 'content'> {
  kind: PostContent['kind'];
  body: string;
  pollOptions: string[] | null;
  pollClosesAt: string | null;
  pollVotes: PollVote[] | null;
  image: StoredImage | null;
  /** The WeekResults, BrokenRecord or TradeSummary that `kind` calls for. */
  details: unknown;
}

const SELECT_LEAGUE_POSTS = `
  SELECT id, thread_id, sequence, author_id, client_id, created_at, body, poll_options, poll_closes_at,
    coalesce(details, (SELECT summary FROM trades WHERE id = posts.trade_id)) AS details,
    (SELECT summary FROM image_summaries WHERE image_id = posts.image_id) AS image,
    CASE WHEN deleted_at IS NULL THEN kind ELSE 'removed' END AS kind,
    (SELECT json_agg(json_build_object('userId', user_id, 'optionIndex', option_index) ORDER BY user_id)
     FROM poll_votes WHERE post_id = posts.id) AS poll_votes,
    ${buildReactionsSubquery('posts.thread_id')} AS reactions,
    (SELECT count(*) FROM comments WHERE thread_id = posts.thread_id AND deleted_at IS NULL) AS comment_count
  FROM posts WHERE league_id = $1`;

function toPostContent(context: Context, row: PostRow): PostContent {
  const { kind, body, pollOptions, pollClosesAt, pollVotes, details } = row;
  switch (kind) {
    case 'user':
      return {
        kind,
        body,
        image: signImage(context, row.image),
        poll: pollOptions && { options: pollOptions, closesAt: pollClosesAt, votes: pollVotes ?? [] },
      };
    case 'trade':
      return details ? { kind, trade: details as TradeSummary } : { kind: 'removed' };
    case 'week':
      return { kind, results: details as WeekResults };
    case 'record':
      return { kind, record: details as BrokenRecord };
    default:
      return { kind };
  }
}

function toPost(context: Context, row: PostRow): Post {
  const { id, threadId, sequence, authorId, clientId, createdAt, reactions, commentCount } = row;
  return {
    id,
    threadId,
    sequence,
    authorId,
    clientId,
    createdAt,
    reactions,
    commentCount,
    content: toPostContent(context, row),
  };
}

/** Returns the newest posts whose `sequence` is below `cursor`. */
export async function listPosts(
  context: Context,
  leagueId: string,
  cursor = Number.MAX_SAFE_INTEGER,
): Promise<Page<Post>> {
  const rows = await queryRows<PostRow>(
    context.pool,
    `${SELECT_LEAGUE_POSTS} AND sequence < $2 ORDER BY sequence DESC LIMIT ${FEED_PAGE_SIZE + 1}`,
    [leagueId, cursor],
  );
  const items = rows.slice(0, FEED_PAGE_SIZE).map(row => toPost(context, row));
  return { items, nextCursor: rows.length > items.length ? String(items.at(-1)?.sequence) : null };
}

export async function getPost(context: Context, leagueId: string, postId: string): Promise<Post> {
  const [row] = await queryRows<PostRow>(context.pool, `${SELECT_LEAGUE_POSTS} AND id = $2`, [
    leagueId,
    postId,
  ]);
  return toPost(context, requireFound(row, 'post'));
}
