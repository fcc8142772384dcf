import { z } from 'zod';
import { idSchema } from './http';
import type { ImageSource } from './images';

/** What members write, and can therefore report and remove. */
export const CONTENT_TYPES = ['post', 'comment', 'message'] as const;
export type ContentType = (typeof CONTENT_TYPES)[number];

export const REPORT_REASONS = ['harassment', 'offensive', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportRequestSchema = z.object({
  contentType: z.enum(CONTENT_TYPES),
  contentId: idSchema,
  reason: z.enum(REPORT_REASONS),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;

export interface Report {
  reporterId: string;
  reason: ReportReason;
}

export interface ReportedContent {
  type: ContentType;
  id: string;
  authorId: string;
  body: string;
  image: ImageSource | null;
  createdAt: string;
  /** Oldest first. */
  reports: Report[];
}

/** A block holds in every league, so the user is named here and not through a league's members. */
export interface BlockedUser {
  userId: string;
  displayName: string | null;
  avatarUrl: string | null;
  /** Their team in the league where they were blocked, if any. */
  teamName: string | null;
  blockedAt: string;
}
