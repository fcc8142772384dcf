import type { LeagueFormat } from '@rafters/contracts/linking';

export const LEAGUE_FORMAT_NAMES: Record<LeagueFormat, string> = {
  redraft: 'Redraft',
  keeper: 'Keeper',
  dynasty: 'Dynasty',
};

/** Joins the truthy `parts` with middle dots. */
export function joinDetails(...parts: (string | number | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns up to two letters for an avatar. A name without letters or digits gives its first character. */
export function getInitials(name: string): string {
  const words = name.replace(/^the\s+/i, '').match(/[\p{L}\p{N}][\p{L}\p{N}'’]*/gu);
  const firstCharacters = (words ?? [name.trim()]).slice(0, 2).map(word => Array.from(word)[0]);
  return firstCharacters.join('').toUpperCase();
}

/** Splits an invite code into two groups of four. */
export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`;
}
