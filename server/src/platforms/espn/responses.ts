import { z } from 'zod';
import { platformNameSchema } from '../seasonData';

const idSchema = z.int().transform(String);
const countSchema = z.number().default(0);

const playerSchema = z.object({
  id: idSchema,
  fullName: platformNameSchema.default(''),
  defaultPositionId: countSchema,
  proTeamId: countSchema,
});

export const playerListSchema = z.array(playerSchema);

const rosterSchema = z.object({
  entries: z
    .array(
      z.object({
        lineupSlotId: z.int(),
        playerId: idSchema,
        playerPoolEntry: z.object({ appliedStatTotal: countSchema, player: playerSchema.optional() }),
      }),
    )
    .default([]),
});

const scoringItemSchema = z.object({
  statId: z.int(),
  points: countSchema,
  /** By position id. */
  pointsOverrides: z.record(z.string(), z.number()).nullish(),
});

/** The view `mSettings`. */
export const leagueSettingsSchema = z.object({
  draftDetail: z.object({ drafted: z.boolean() }).optional(),
  status: z.object({ latestScoringPeriod: countSchema, previousSeasons: z.array(z.int()).default([]) }),
  settings: z.object({
    name: platformNameSchema,
    size: z.int(),
    draftSettings: z.object({ type: z.string().optional(), keeperCount: countSchema }),
    rosterSettings: z.object({ lineupSlotCounts: z.record(z.string(), z.int().min(0).max(99)) }),
    scheduleSettings: z.object({
      divisions: z.array(z.object({ id: z.int(), name: z.string() })).default([]),
      /** The number of matchup periods in the regular season. */
      matchupPeriodCount: z.int(),
      /** The weeks of each matchup period, in no order. */
      matchupPeriods: z.record(z.string(), z.array(z.int())),
      playoffTeamCount: countSchema,
    }),
    scoringSettings: z.object({
      scoringItems: z.array(scoringItemSchema),
      scoringEnhancementType: z.string().nullish(),
    }),
  }),
});

const memberSchema = z.object({
  id: z.string(),
  displayName: z.string().default(''),
  firstName: z.string().default(''),
  lastName: z.string().default(''),
});

const teamSchema = z.object({
  id: idSchema,
  name: z.string().nullish(),
  location: z.string().default(''),
  nickname: z.string().default(''),
  logo: z.string().nullish(),
  divisionId: z.int().optional(),
  primaryOwner: z.string().nullish(),
  owners: z.array(z.string()).nullish(),
  playoffSeed: countSchema,
  /** 0 until the season ends. */
  rankCalculatedFinal: countSchema,
  record: z.object({
    overall: z.object({
      wins: countSchema,
      losses: countSchema,
      ties: countSchema,
      pointsFor: countSchema,
      pointsAgainst: countSchema,
    }),
  }),
  transactionCounter: z.object({ trades: countSchema }).optional(),
  roster: rosterSchema.optional(),
});

const matchupSideSchema = z.object({
  teamId: idSchema,
  totalPoints: countSchema,
  pointsByScoringPeriod: z.record(z.string(), z.number()).nullish(),
});

const matchupSchema = z.object({
  matchupPeriodId: z.int(),
  playoffTierType: z.string().optional(),
  winner: z.string().default('UNDECIDED'),
  home: matchupSideSchema.optional(),
  away: matchupSideSchema.optional(),
});

export const leagueSchema = leagueSettingsSchema.extend({
  members: z.array(memberSchema).default([]),
  teams: z.array(teamSchema),
  schedule: z.array(matchupSchema).default([]),
});

const boxScoreSideSchema = z.object({
  teamId: idSchema,
  rosterForCurrentScoringPeriod: rosterSchema.nullish(),
});

export const boxScoresSchema = z.object({
  schedule: z.array(z.object({ home: boxScoreSideSchema.optional(), away: boxScoreSideSchema.optional() })),
});

const draftPickSchema = z.object({
  overallPickNumber: z.int(),
  roundId: z.int(),
  teamId: idSchema,
  playerId: idSchema,
  bidAmount: countSchema,
  keeper: z.boolean().default(false),
});

export const draftSchema = z.object({
  draftDetail: z.object({ picks: z.array(draftPickSchema).default([]) }),
});

const transactionItemSchema = z.object({
  type: z.string(),
  playerId: idSchema.optional(),
  fromTeamId: countSchema,
  toTeamId: countSchema,
  overallPickNumber: countSchema,
});

const transactionSchema = z.object({
  id: z.string(),
  relatedTransactionId: z.string().nullish(),
  type: z.string(),
  status: z.string().nullish(),
  scoringPeriodId: countSchema,
  proposedDate: countSchema,
  processDate: z.number().nullish(),
  bidAmount: countSchema,
  items: z.array(transactionItemSchema).default([]),
});

export const transactionsSchema = z.object({ transactions: z.array(transactionSchema).default([]) });

export const playerCardsSchema = z.object({
  players: z.array(transactionsSchema.extend({ player: playerSchema.optional() })),
});

const fanEntrySchema = z.object({
  gameId: z.int(),
  seasonId: z.int(),
  groups: z.array(z.object({ groupId: z.coerce.string(), groupName: platformNameSchema })).default([]),
});

/** A profile also lists favourite teams, podcasts and more, each in a shape of its own, hence `catch`. */
export const fanProfileSchema = z.object({
  preferences: z
    .array(
      z
        .object({
          type: z.object({ code: z.literal('fantasy') }),
          metaData: z.object({ entry: fanEntrySchema }),
        })
        .nullable()
        .catch(null),
    )
    .default([]),
});

export type EspnLeagueSettings = z.infer<typeof leagueSettingsSchema>;
export type EspnLeague = z.infer<typeof leagueSchema>;
export type EspnScoringItem = z.infer<typeof scoringItemSchema>;
export type EspnMember = z.infer<typeof memberSchema>;
export type EspnTeam = z.infer<typeof teamSchema>;
export type EspnMatchup = z.infer<typeof matchupSchema>;
export type EspnMatchupSide = z.infer<typeof matchupSideSchema>;
export type EspnRosterEntry = z.infer<typeof rosterSchema>['entries'][number];
export type EspnPlayer = z.infer<typeof playerSchema>;
export type EspnPlayerCard = z.infer<typeof playerCardsSchema>['players'][number];
export type EspnDraftPick = z.infer<typeof draftPickSchema>;
export type EspnTransaction = z.infer<typeof transactionSchema>;
export type EspnTransactionItem = z.infer<typeof transactionItemSchema>;

export interface EspnLineup {
  week: number;
  teamId: string;
  entries: EspnRosterEntry[];
}

/** The responses for one season. */
export interface EspnSeason {
  year: number;
  league: EspnLeague;
  lineups: EspnLineup[];
  draftPicks: EspnDraftPick[];
  /** From the weekly lists and the player cards, so most occur more than once. */
  transactions: EspnTransaction[];
  players: EspnPlayer[];
  /** False if only the latest weeks were requested. */
  hasAllWeeks: boolean;
  hasFailedRequest: boolean;
  hasTransientFailure: boolean;
}
