import { z } from 'zod';
import type { ServerEvent } from './socketEvents';

const pushPrefSchema = z.object({
  trades: z.boolean(),
  picksReminder: z.boolean(),
  chat: z.boolean(),
  feed: z.boolean(),
});
/** Which categories of notification a user receives. */
export type PushPref = z.infer<typeof pushPrefSchema>;
export type PushCategory = keyof PushPref;
export const PUSH_CATEGORIES = pushPrefSchema.keyof().options;

export const pushPrefChangeSchema = pushPrefSchema.partial();

export const pushTokenRequestSchema = z.object({ token: z.string().regex(/^[!-~]{1,4096}$/) });

/** Without `notificationId`, all of the user's notifications are marked as read. */
export const notificationReadRequestSchema = z.object({
  notificationId: z
    .string()
    .regex(/^[\w:-]{1,200}$/)
    .optional(),
});
export type NotificationReadRequest = z.infer<typeof notificationReadRequestSchema>;

/** What a notification opens. */
export type NotificationSubject =
  { type: 'trade' | 'post'; id: string } | { type: 'chat' | 'pickem' | 'reports' };

export interface PushPayload {
  /** The same for one league, category and subject, so that a newer notification replaces the older one. */
  id: string;
  leagueId: string;
  leagueName: string;
  subject: NotificationSubject;
  /** The member who caused it. */
  actorUserId: string | null;
  title: string;
  excerpt: string | null;
}

export interface UserNotification extends PushPayload {
  category: PushCategory;
  createdAt: string;
  isRead: boolean;
}

/** The list holds the newest notifications, up to this count. */
export const MAX_NOTIFICATION_COUNT = 50;

export const NOTIFICATION_NEW: ServerEvent<UserNotification> = { name: 'notification:new' };

/** Notifications were read on a device, or erased with the content that they quoted. */
export const NOTIFICATION_UPDATE: ServerEvent<Record<string, never>> = { name: 'notification:update' };
