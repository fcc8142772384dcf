import { z } from 'zod';
import { idSchema } from './http';
import type { LeagueFormat, Platform } from './linking';
import type { PendingPicks } from './picks';
import type { ServerEvent } from './socketEvents';
import { normalizeCode } from './text';

export const INVITE_CODE_LENGTH = 8;
export const INVITE_LINK_PREFIX = 'rafters://join/';

/** Accepts a typed code, an invite link, or a whole pasted invitation that contains the link. */
function extractInviteCode(text: string): string {
  const linkedCode = new RegExp(`${INVITE_LINK_PREFIX}(\\w+)`, 'i').exec(text)?.[1];
  return normalizeCode(linkedCode ?? text);
}

export const joinRequestSchema = z.object({
  inviteCode: z
    .string()
    .overwrite(extractInviteCode)
    .regex(
      new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
      `An invite code has ${INVITE_CODE_LENGTH} letters and digits.`,
    ),
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

export const claimRequestSchema = z.object({ teamId: idSchema });
export type ClaimRequest = z.infer<typeof claimRequestSchema>;

export type LeagueRole = 'guest' | 'member' | 'commissioner';
export type SyncState = 'idle' | 'syncing' | 'error';

export const SEASON_STATUSES = ['preseason', 'in_season', 'complete'] as const;
export type SeasonStatus = (typeof SEASON_STATUSES)[number];

/** `scores_only`: the platform keeps no lineups or transactions for the season. `partial`: some responses were missing. */
export const SEASON_COVERAGES = ['full', 'partial', 'scores_only'] as const;
export type SeasonCoverage = (typeof SEASON_COVERAGES)[number];

export interface WinLossRecord {
  wins: number;
  losses: number;
  ties: number;
}

/** A person across seasons. `name` and `avatarUrl` are those of their newest team. */
export interface ManagerSummary {
  managerId: string;
  name: string;
  avatarUrl: string | null;
  colorIndex: number;
}

/** A manager's team in one season, with that season's `name` and `avatarUrl`. */
export interface TeamSummary extends ManagerSummary {
  teamId: string;
}

export interface LeagueManager extends ManagerSummary {
  /** The account name on the platform; null for a team without an owner. */
  ownerName: string | null;
  firstYear: number;
  lastYear: number;
}

/** A user who has claimed a team, or the commissioner. */
export interface LeagueMember {
  userId: string;
  displayName: string | null;
  avatarUrl: string | null;
  managerId: string | null;
  isCommissioner: boolean;
}

export interface OwnTeamSummary extends WinLossRecord {
  standingRank: number;
  powerRank: number | null;
  /** From 0 to 1; null outside the regular season. */
  playoffOdds: number | null;
}

/** Everything that a guest may see of a league. */
export interface LeagueCard {
  id: string;
  name: string;
  avatarUrl: string | null;
  platform: Platform;
  /** The newest season; null until one is imported. */
  year: number | null;
  role: LeagueRole;
  /** The manager that the viewer has claimed. */
  managerId: string | null;
  ownTeam: OwnTeamSummary | null;
  syncState: SyncState;
  syncError: string | null;
  syncErrorCode: string | null;
  /** Null until the first import has ended. */
  lastSyncedAt: string | null;
}

export interface ListedLeague extends LeagueCard {
  pendingPicks: PendingPicks | null;
}

export interface SeasonSummary {
  year: number;
  status: SeasonStatus;
  format: LeagueFormat;
  coverage: SeasonCoverage;
  weeksTotal: number;
  lastFinalWeek: number;
  championTeamId: string | null;
  runnerUpTeamId: string | null;
}

export interface League extends LeagueCard {
  inviteCode: string;
  /** When the next manual sync may start. */
  syncAvailableAt: string;
  /** Newest first. */
  seasons: SeasonSummary[];
  managers: LeagueManager[];
  members: LeagueMember[];
  /** The members whose avatar has the Supporter's gold ring. */
  supporterUserIds: string[];
}

export interface ClaimableTeam extends TeamSummary, WinLossRecord {
  id: string;
  ownerName: string | null;
  firstYear: number;
  isClaimed: boolean;
}

/** The league's sync state, synced data, settings or members changed. */
export const LEAGUE_UPDATE: ServerEvent<{ leagueId: string }> = { name: 'league:update' };
