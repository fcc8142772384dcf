import { z } from 'zod';
import { clientIdSchema, idSchema } from './http';
import { imageUrlSchema, type ImageSource } from './images';
import type { ClientEvent, ServerEvent } from './socketEvents';
import { createOptionalTextSchema } from './text';
import type { Reaction, ReactionRequest } from './threads';
import type { TradeSummary } from './trades';

export const MAX_MESSAGE_LENGTH = 2000;
export const MESSAGE_PAGE_SIZE = 30;

export interface Message {
  id: string;
  leagueId: string;
  /** Numbers a league's messages from 1, in the order of their commits. */
  sequence: number;
  senderId: string;
  clientId: string;
  body: string;
  image: ImageSource | null;
  trade: TradeSummary | null;
  reactions: Reaction[];
  sentAt: string;
  /** A removed message has no body, image, trade or reactions. */
  isRemoved: boolean;
}

export interface ChatStatus {
  /** The `sequence` up to which each member has read, by user id. */
  readSequences: Record<string, number>;
  /** The newest 100 messages from others that the viewer has not read. */
  unreadMessages: Pick<Message, 'sequence' | 'senderId'>[];
}

export interface ChatParticipant {
  leagueId: string;
  userId: string;
}

export interface ReadReceipt extends ChatParticipant {
  sequence: number;
}

export interface MessageReactionChange extends ChatParticipant, ReactionRequest {
  messageId: string;
}

const sequenceSchema = z.int32().positive();

export const messagePageQuerySchema = z.object({ cursor: z.coerce.number().pipe(sequenceSchema).optional() });

export const messageBodySchema = createOptionalTextSchema('A message', MAX_MESSAGE_LENGTH);

const messageRequestSchema = z
  .object({
    leagueId: idSchema,
    clientId: clientIdSchema,
    body: messageBodySchema.default(''),
    imageUrl: imageUrlSchema.nullish(),
    tradeId: idSchema.nullish(),
  })
  .refine(({ body, imageUrl, tradeId }) => body || imageUrl || tradeId, "A message can't be blank.");
export type MessageRequest = z.infer<typeof messageRequestSchema>;

export const CHAT_SEND: ClientEvent<MessageRequest, Message> = {
  name: 'chat:send',
  schema: messageRequestSchema,
};
export const CHAT_MESSAGE: ServerEvent<Message> = { name: 'chat:message' };
export const CHAT_REMOVAL: ServerEvent<Message> = { name: 'chat:removal' };
export const CHAT_REACTION: ServerEvent<MessageReactionChange> = { name: 'chat:reaction' };

// A member reports each of these, and the server relays it under the same name.
export const CHAT_TYPING: ServerEvent<ChatParticipant> = { name: 'chat:typing' };
export const CHAT_TYPING_REPORT: ClientEvent<{ leagueId: string }, void> = {
  name: CHAT_TYPING.name,
  schema: z.object({ leagueId: idSchema }),
};

export const CHAT_READ: ServerEvent<ReadReceipt> = { name: 'chat:read' };
export const CHAT_READ_REPORT: ClientEvent<Omit<ReadReceipt, 'userId'>, void> = {
  name: CHAT_READ.name,
  schema: z.object({ leagueId: idSchema, sequence: sequenceSchema }),
};
