import { normalizeNflTeam } from '@rafters/contracts/football';
import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import type { ScheduledGame } from './nflGame';

const gameSchema = z.object({
  id: z.int(),
  scoringPeriodId: z.int32(),
  date: z.number().pipe(z.coerce.date()),
  startTimeTBD: z.boolean(),
  homeProTeamId: z.int(),
  awayProTeamId: z.int(),
});

const teamSchema = z.object({
  id: z.int(),
  abbrev: z.string(),
  proGamesByScoringPeriod: z.record(z.string(), z.array(gameSchema)).default({}),
});

export const seasonScheduleSchema = z.object({ settings: z.object({ proTeams: z.array(teamSchema) }) });

/** The response lists each game under both of its teams. */
export function mapSeasonSchedule(
  year: number,
  response: z.infer<typeof seasonScheduleSchema>,
): ScheduledGame[] {
  const teams = response.settings.proTeams;
  const teamCodes = new Map(teams.map(team => [team.id, normalizeNflTeam(team.abbrev)]));
  const games = teams.flatMap(team => Object.values(team.proGamesByScoringPeriod).flat());

  return uniqBy(games, game => game.id).flatMap(game => {
    const homeTeam = teamCodes.get(game.homeProTeamId);
    const awayTeam = teamCodes.get(game.awayProTeamId);
    if (!homeTeam || !awayTeam) return [];
    return {
      id: String(game.id),
      year,
      week: game.scoringPeriodId,
      homeTeam,
      awayTeam,
      listedAt: game.date,
      kickoffAt: game.startTimeTBD ? null : game.date,
    };
  });
}
