import { z } from 'zod';
import type { BrokenRecord, WeekResults } from './autoPosts';
import { clientIdSchema } from './http';
import { imageUrlSchema, type ImageSource } from './images';
import type { ServerEvent } from './socketEvents';
import { createOptionalTextSchema } from './text';
import type { Comment, Reaction, ReactionEmoji } from './threads';
import type { TradeSummary } from './trades';

export const MAX_POST_LENGTH = 2000;
export const MIN_POLL_OPTION_COUNT = 2;
export const MAX_POLL_OPTION_COUNT = 6;
export const MAX_POLL_OPTION_LENGTH = 80;
export const MAX_POLL_DURATION_HOURS = 30 * 24;

const OPTION_COUNT_MESSAGE = `A poll has ${MIN_POLL_OPTION_COUNT} to ${MAX_POLL_OPTION_COUNT} options.`;

/** Blank options are dropped, after the other rules have been reported at their original indexes. */
const pollOptionsSchema = z
  .array(createOptionalTextSchema('An option', MAX_POLL_OPTION_LENGTH))
  .max(MAX_POLL_OPTION_COUNT, { error: OPTION_COUNT_MESSAGE, abort: true })
  .superRefine((options, context) => {
    const keys = options.map(option => option.toLowerCase());
    keys.forEach((key, index) => {
      if (key && keys.indexOf(key) < index)
        context.addIssue({ code: 'custom', path: [index], message: 'The poll already has this option.' });
    });
  })
  .overwrite(options => options.filter(Boolean))
  .min(MIN_POLL_OPTION_COUNT, OPTION_COUNT_MESSAGE);

const pollDraftSchema = z.object({
  options: pollOptionsSchema,
  /** Counted from when the server stores the post, which can be long after it was written offline. */
  durationHours: z.int().min(1).max(MAX_POLL_DURATION_HOURS).nullish(),
});
export type PollDraft = z.infer<typeof pollDraftSchema>;

/** What the Post editor and the request have in common. Each adds its form of the image, then `checkPostBody`. */
export const postFieldsSchema = z.object({
  body: createOptionalTextSchema('A post', MAX_POST_LENGTH),
  poll: pollDraftSchema.nullish(),
});
export type PostFields = z.infer<typeof postFieldsSchema>;

/** Refuses a blank `body`, unless the post is only an image. */
export function checkPostBody({ body, poll }: PostFields, hasImage: boolean, context: z.RefinementCtx): void {
  if (body || (hasImage && !poll)) return;
  const message = poll ? 'Write the question for your poll.' : 'Write something, or add a photo.';
  context.addIssue({ code: 'custom', path: ['body'], message });
}

export const postRequestSchema = postFieldsSchema
  .extend({ clientId: clientIdSchema, imageUrl: imageUrlSchema.nullish() })
  .superRefine((post, context) => checkPostBody(post, Boolean(post.imageUrl), context));
export type PostRequest = z.infer<typeof postRequestSchema>;

export const voteRequestSchema = z.object({ optionIndex: z.int().min(0) });
export type VoteRequest = z.infer<typeof voteRequestSchema>;

export const feedQuerySchema = z.object({ cursor: z.coerce.number().int().min(1).optional() });

export interface PollVote {
  userId: string;
  optionIndex: number;
}

export interface Poll {
  options: string[];
  closesAt: string | null;
  /** Ordered by `userId`. */
  votes: PollVote[];
}

export type PostContent =
  | { kind: 'user'; body: string; image: ImageSource | null; poll: Poll | null }
  | { kind: 'welcome' }
  | { kind: 'trade'; trade: TradeSummary }
  | { kind: 'week'; results: WeekResults }
  | { kind: 'record'; record: BrokenRecord }
  | { kind: 'removed' };

/** It is the same for every viewer, so one event serves the whole league. */
export interface Post {
  id: string;
  /** The trade's id for a trade's auto-post, and `id` otherwise. Comments and reactions go to it. */
  threadId: string;
  /** Higher for later posts. */
  sequence: number;
  /** Null for an auto-post, like `clientId`. */
  authorId: string | null;
  clientId: string | null;
  createdAt: string;
  content: PostContent;
  /** Ordered by `userId`. */
  reactions: Reaction[];
  /** Excludes removed comments. */
  commentCount: number;
}

/** The reactions and comments on a post or a trade. */
export interface Thread {
  /** The id of that post or trade. */
  id: string;
  /** Null for a trade. */
  post: Post | null;
  reactions: Reaction[];
  /** Oldest first. */
  comments: Comment[];
}

/** Applying a change twice has the same result as applying it once. */
export type FeedChange =
  | { type: 'reaction'; targetId: string; userId: string; emoji: ReactionEmoji | null }
  | { type: 'vote'; postId: string; userId: string; optionIndex: number | null }
  | { type: 'comment'; comment: Comment; commentCount: number }
  | { type: 'post_removal'; postId: string };

export type CommentChange = Extract<FeedChange, { type: 'comment' }>;

export const FEED_NEW: ServerEvent<{ leagueId: string; post: Post }> = { name: 'feed:new' };
export const FEED_CHANGE: ServerEvent<{ leagueId: string; change: FeedChange }> = { name: 'feed:change' };

/** A poll is closed from the instant of `closesAt`. */
export function isPollClosed({ closesAt }: Pick<Poll, 'closesAt'>, now: Date): boolean {
  return closesAt !== null && new Date(closesAt) <= now;
}
