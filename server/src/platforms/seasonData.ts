import { POSITIONS } from '@rafters/contracts/football';
import { SEASON_COVERAGES, SEASON_STATUSES } from '@rafters/contracts/leagues';
import { LEAGUE_FORMATS, PLATFORMS } from '@rafters/contracts/linking';
import { MATCHUP_KINDS, MATCHUP_RESULTS } from '@rafters/contracts/matchups';
import { z } from 'zod';

// The platform-neutral model of one season. Every id in it is the platform's own; the importer translates them.

/** A name from a platform, without the NUL characters and unpaired surrogates that PostgreSQL refuses. */
export const platformNameSchema = z
  .string()
  .overwrite(name => name.replace(/[\0\p{Surrogate}]/gu, '').trim());

const externalIdSchema = z.string().min(1);
const weekSchema = z.int().min(1).max(22);

const teamRecordSchema = z.object({
  wins: z.int(),
  losses: z.int(),
  ties: z.int(),
  pointsFor: z.number(),
  pointsAgainst: z.number(),
});

const teamSchema = z.object({
  id: externalIdSchema,
  name: platformNameSchema,
  avatarUrl: z.string().nullable(),
  /** Null if the team has no owner, or the platform does not identify owners. */
  owner: z.object({ id: externalIdSchema, name: platformNameSchema }).nullable(),
  division: platformNameSchema.nullable(),
  /** The official regular-season record. If null, the importer derives one from `matchups`. */
  record: teamRecordSchema.nullable(),
  finalRank: z.int().nullable(),
  /** The latest roster. */
  playerIds: z.array(externalIdSchema),
});

const lineupEntrySchema = z.object({
  playerId: externalIdSchema,
  points: z.number(),
  isStarter: z.boolean(),
  slotIndex: z.int().nullable(),
});

const teamWeekSchema = z.object({
  teamId: externalIdSchema,
  week: weekSchema,
  points: z.number(),
  lineup: z.array(lineupEntrySchema),
});

const matchupSchema = z.object({
  week: weekSchema,
  weekCount: z.int().min(1),
  kind: z.enum(MATCHUP_KINDS),
  homeTeamId: externalIdSchema,
  awayTeamId: externalIdSchema,
  homePoints: z.number(),
  awayPoints: z.number(),
  result: z.enum(MATCHUP_RESULTS).nullable(),
});

const playoffGameSchema = z.object({
  gameNumber: z.int(),
  round: z.int(),
  week: weekSchema,
  winnerRank: z.int().nullable(),
  homeTeamId: externalIdSchema.nullable(),
  awayTeamId: externalIdSchema.nullable(),
  winnerTeamId: externalIdSchema.nullable(),
});

const assetMovementSchema = z.object({
  fromTeamId: externalIdSchema.nullable(),
  toTeamId: externalIdSchema.nullable(),
});

const assetSchema = z.discriminatedUnion('kind', [
  assetMovementSchema.extend({ kind: z.literal('player'), playerId: externalIdSchema }),
  assetMovementSchema.extend({
    kind: z.literal('pick'),
    year: z.int(),
    round: z.int(),
    originalTeamId: externalIdSchema.nullable(),
  }),
  assetMovementSchema.extend({ kind: z.literal('budget'), amount: z.number() }),
]);

const transactionSchema = z.object({
  id: externalIdSchema,
  type: z.enum(['trade', 'waiver', 'free_agent', 'commissioner']),
  week: weekSchema,
  executedAt: z.date(),
  waiverBid: z.number().nullable(),
  assets: z.array(assetSchema),
});

const draftPickSchema = z.object({
  draftId: externalIdSchema,
  pickNumber: z.int(),
  round: z.int(),
  teamId: externalIdSchema,
  originalTeamId: externalIdSchema.nullable(),
  playerId: externalIdSchema,
  auctionPrice: z.number().nullable(),
  isKeeper: z.boolean(),
});

const playerDescriptionSchema = z.object({
  id: externalIdSchema,
  name: platformNameSchema,
  position: z.enum(POSITIONS).nullable(),
  nflTeam: z.string().nullable(),
  /** A season in which the platform listed the player. It tells namesakes of different eras apart. */
  year: z.int(),
  birthDate: z.iso.date().nullable(),
  /** The player's ids on the platforms that the catalogue cross-references. */
  listedIds: z.partialRecord(z.enum(PLATFORMS), externalIdSchema),
});

/** The fields have the meanings of the columns in `004_seasons.sql`. */
export const seasonDataSchema = z.object({
  leagueName: platformNameSchema,
  leagueAvatarUrl: z.string().nullable(),
  status: z.enum(SEASON_STATUSES),
  format: z.enum(LEAGUE_FORMATS),
  coverage: z.enum(SEASON_COVERAGES),
  /** True if an optional request failed and may succeed later. */
  needsRefetch: z.boolean(),
  /** Points per unit, keyed by the stat names of the `NflDataSource`. */
  scoring: z.record(z.string(), z.number()),
  /** Starting slots only. */
  rosterSlots: z.array(z.object({ name: z.string(), positions: z.array(z.enum(POSITIONS)) })),
  lastRegularWeek: weekSchema,
  weeksTotal: weekSchema,
  /** 0 before any week is final. */
  lastFinalWeek: z.int().min(0),
  playoffTeamCount: z.int().min(0),
  hasMedianGames: z.boolean(),
  isBestBall: z.boolean(),
  championTeamId: externalIdSchema.nullable(),
  runnerUpTeamId: externalIdSchema.nullable(),
  teams: z.array(teamSchema).min(1),
  /** Finalised weeks and the week in progress. */
  teamWeeks: z.array(teamWeekSchema),
  /** Played and scheduled matchups. */
  matchups: z.array(matchupSchema),
  playoffGames: z.array(playoffGameSchema),
  /** Executed transactions only. */
  transactions: z.array(transactionSchema),
  draftPicks: z.array(draftPickSchema),
  /** Describes players whose ids the player catalogue may not list. */
  players: z.array(playerDescriptionSchema),
});

export type SeasonData = z.infer<typeof seasonDataSchema>;
export type TeamData = z.infer<typeof teamSchema>;
export type TeamRecord = z.infer<typeof teamRecordSchema>;
export type TeamWeekData = z.infer<typeof teamWeekSchema>;
export type LineupEntryData = z.infer<typeof lineupEntrySchema>;
export type MatchupData = z.infer<typeof matchupSchema>;
export type PlayoffGameData = z.infer<typeof playoffGameSchema>;
export type TransactionData = z.infer<typeof transactionSchema>;
export type AssetData = z.infer<typeof assetSchema>;
export type DraftPickData = z.infer<typeof draftPickSchema>;
export type PlayerDescription = z.infer<typeof playerDescriptionSchema>;
