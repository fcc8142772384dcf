import { normalizeNflTeam } from '@rafters/contracts/football';
import type { WinLossRecord } from '@rafters/contracts/leagues';
import { z } from 'zod';
import type { NflGameStatus, ScoreboardGame } from './nflGame';

export const REGULAR_SEASON_TYPE = 2;

const statusSchema = z.object({
  type: z.object({ name: z.string(), state: z.string(), completed: z.boolean() }),
});

const competitorSchema = z.object({
  homeAway: z.enum(['home', 'away']),
  team: z.object({ abbreviation: z.string().transform(normalizeNflTeam).pipe(z.string()) }),
  score: z
    .string()
    .regex(/^\d{1,3}$/)
    .transform(Number)
    .optional(),
  records: z.array(z.object({ type: z.string().optional(), summary: z.string() })).catch([]),
});
type Competitor = z.infer<typeof competitorSchema>;

const competitionSchema = z.object({
  date: z.string().pipe(z.coerce.date()),
  timeValid: z.boolean().default(true),
  status: statusSchema.optional(),
  competitors: z.tuple([competitorSchema, competitorSchema]),
});

/** The status is on the event, on its only competition, or on both. */
const eventSchema = z
  .object({ id: z.string(), status: statusSchema.optional(), competitions: z.tuple([competitionSchema]) })
  .transform(({ id, status, competitions: [competition] }) => ({ id, status, ...competition }))
  .refine(event => event.status !== undefined, 'The event has no status');
type ScoreboardEvent = z.infer<typeof eventSchema>;

export const weekScoreboardSchema = z.object({
  season: z.object({ type: z.literal(REGULAR_SEASON_TYPE), year: z.int32() }),
  week: z.object({ number: z.int32() }),
  events: z.array(eventSchema),
});

/** A cancelled or postponed game also has the state `post`, so only `completed` and two scores make a game final. */
function mapStatus({ status, competitors }: ScoreboardEvent): NflGameStatus {
  if (status?.type.name === 'STATUS_CANCELED') return 'cancelled';
  if (status?.type.name === 'STATUS_POSTPONED') return 'postponed';
  if (status?.type.completed && competitors.every(({ score }) => score !== undefined)) return 'final';
  return status?.type.state === 'pre' ? 'scheduled' : 'live';
}

function mapRecord({ records }: Competitor): WinLossRecord | null {
  const summary = records.find(record => record.type === 'total')?.summary ?? '';
  const [, wins, losses, ties = 0] = /^(\d+)-(\d+)(?:-(\d+))?$/.exec(summary) ?? [];
  return wins ? { wins: Number(wins), losses: Number(losses), ties: Number(ties) } : null;
}

export function mapWeekScoreboard(response: z.infer<typeof weekScoreboardSchema>): ScoreboardGame[] {
  return response.events.map(event => {
    const [first, second] = event.competitors;
    const [home, away] = first.homeAway === 'home' ? [first, second] : [second, first];
    const status = mapStatus(event);
    const hasScores = status === 'live' || status === 'final';
    return {
      id: event.id,
      year: response.season.year,
      week: response.week.number,
      homeTeam: home.team.abbreviation,
      awayTeam: away.team.abbreviation,
      listedAt: event.date,
      kickoffAt: event.timeValid && status !== 'postponed' ? event.date : null,
      status,
      homeScore: hasScores ? (home.score ?? null) : null,
      awayScore: hasScores ? (away.score ?? null) : null,
      homeRecord: mapRecord(home),
      awayRecord: mapRecord(away),
    };
  });
}
