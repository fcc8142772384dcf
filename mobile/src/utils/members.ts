import type { League } from '@rafters/contracts/leagues';

/** How a user appears in a league. It is also an `AvatarSubject`. */
export interface MemberIdentity {
  /** The team's name, or the user's own while they have no team. */
  name: string;
  displayName: string | null;
  avatarUrl: string | null;
  colorIndex: number | undefined;
  managerId: string | null;
  isCommissioner: boolean;
  isSupporter: boolean;
}

/** Responses name a user by id only, so that a new name or picture shows everywhere at once. */
export function getMemberIdentity(
  { members, managers, supporterUserIds }: Pick<League, 'members' | 'managers' | 'supporterUserIds'>,
  userId: string | null,
): MemberIdentity {
  const member = members.find(candidate => candidate.userId === userId);
  const manager = managers.find(candidate => candidate.managerId === member?.managerId);
  return {
    name: manager?.name ?? member?.displayName ?? 'Former member',
    displayName: member?.displayName ?? null,
    avatarUrl: member?.avatarUrl ?? manager?.avatarUrl ?? null,
    colorIndex: manager?.colorIndex,
    managerId: manager?.managerId ?? null,
    isCommissioner: member?.isCommissioner ?? false,
    isSupporter: userId !== null && supporterUserIds.includes(userId),
  };
}
