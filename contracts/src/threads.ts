import { z } from 'zod';
import { clientIdSchema } from './http';
import { createTextSchema } from './text';

export const MAX_COMMENT_LENGTH = 1000;
/** A thread is read in one request, so its length is limited. */
export const MAX_THREAD_COMMENT_COUNT = 500;

export const REACTION_EMOJIS = ['👍', '❤️', '😂', '😮', '🔥', '🗑️'] as const;
export type ReactionEmoji = (typeof REACTION_EMOJIS)[number];

/** An `emoji` of null removes the user's reaction. */
export const reactionRequestSchema = z.object({
  emoji: z.enum(REACTION_EMOJIS, `React with one of ${REACTION_EMOJIS.join(' ')}`).nullable(),
});
export type ReactionRequest = z.infer<typeof reactionRequestSchema>;

export const commentBodySchema = createTextSchema('A comment', MAX_COMMENT_LENGTH);
export const commentRequestSchema = z.object({ clientId: clientIdSchema, body: commentBodySchema });
export type CommentRequest = z.infer<typeof commentRequestSchema>;

export interface Reaction {
  userId: string;
  emoji: ReactionEmoji;
}

export interface Comment {
  id: string;
  /** The id of the post or trade that the comment is on. */
  threadId: string;
  /** Higher for later comments. */
  sequence: number;
  clientId: string;
  authorId: string;
  /** Empty once removed. */
  body: string;
  isRemoved: boolean;
  createdAt: string;
  /** Ordered by `userId`. */
  reactions: Reaction[];
}
