import { z } from 'zod';
import { idSchema } from './http';
import type { TeamSummary } from './leagues';

const MAX_MERGE_COUNT = 200;

const managerMergeSchema = z.object({ sourceManagerId: idSchema, targetManagerId: idSchema });
/** The source's seasons become the target's. */
export type ManagerMerge = z.infer<typeof managerMergeSchema>;

export const mergeRequestSchema = z.object({
  merges: z.array(managerMergeSchema).min(1).max(MAX_MERGE_COUNT),
});
export type MergeRequest = z.infer<typeof mergeRequestSchema>;

/** A null `managerId` gives the season back to the platform's owner. */
export const teamAssignmentSchema = z.object({ managerId: idSchema.nullable() });
export type TeamAssignment = z.infer<typeof teamAssignmentSchema>;

export interface TeamSeason extends Pick<TeamSummary, 'teamId' | 'managerId' | 'name'> {
  year: number;
  ownerName: string | null;
  isReassigned: boolean;
}

export type MatchReason = 'same_owner_name' | 'same_team_name' | 'similar_owner_name';

export interface SuggestedMerge extends ManagerMerge {
  reason: MatchReason;
}

export interface StoredMerge extends ManagerMerge {
  sourceName: string;
  targetName: string;
}

export interface ManagerHistory {
  suggestions: SuggestedMerge[];
  merges: StoredMerge[];
  /** Newest first. */
  teams: TeamSeason[];
}
