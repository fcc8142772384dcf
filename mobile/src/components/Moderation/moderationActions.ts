import type { League } from '@rafters/contracts/leagues';
import type { ContentType, ReportReason } from '@rafters/contracts/moderation';

/** A post, comment or message. */
export interface ContentReference {
  type: ContentType;
  id: string;
  /** Null for an auto-post. */
  authorId: string | null;
}

export type ModerationAction = 'delete' | 'remove' | 'report' | 'block' | 'removeMember';

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  harassment: 'Harassment or bullying',
  offensive: 'Hateful or offensive',
  spam: 'Spam',
  other: 'Something else',
};

/** Returns what the user `viewerId` can do about content by `authorId`. */
export function listModerationActions(
  { role, members }: Pick<League, 'role' | 'members'>,
  viewerId: string | undefined,
  authorId: string | null,
): ModerationAction[] {
  if (authorId === viewerId) return ['delete'];
  if (role !== 'commissioner') return authorId ? ['report', 'block'] : [];
  if (!authorId) return ['remove'];
  const isMember = members.some(member => member.userId === authorId);
  return isMember ? ['remove', 'block', 'removeMember'] : ['remove', 'block'];
}
