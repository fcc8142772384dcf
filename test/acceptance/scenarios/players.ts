import { range } from 'es-toolkit';
import type { GeneratedSeason } from '../../fakes/generator/generateLeague';
import { claimTeam, linkLeague } from '../../support/leagueActions';
import type { TestServer } from '../../support/testServer';
import { waitForValuation } from '../../support/jobs';

/** The best averages 14.5, the 25th 8.0 and the 26th 7.75. */
const RUNNING_BACK_AVERAGES = [14.5, ...range(2, 31).map(rank => 8 + (25 - rank) * 0.25)];
/** The others are free agents, whose points come from the NFL stats. */
const ROSTERED_COUNT = 24;

/** The best running back plays weeks 1 to 3 for team 1, weeks 4 to 7 for team 2, and the rest for team 3. */
function getTeamId(rankIndex: number, week: number): string {
  return String(1 + (rankIndex === 0 ? Math.floor(week / 4) : rankIndex % 12));
}

function replaceRosters(season: GeneratedSeason, playerIds: string[]) {
  for (const teamWeek of season.teamWeeks) {
    teamWeek.lineup = range(ROSTERED_COUNT)
      .filter(index => getTeamId(index, teamWeek.week) === teamWeek.teamId)
      .map(index => ({
        playerId: playerIds[index],
        points: RUNNING_BACK_AVERAGES[index],
        isStarter: false,
        slotIndex: null,
      }));
    season.teams[Number(teamWeek.teamId) - 1].playerIds = teamWeek.lineup.map(entry => entry.playerId);
  }
}

/** Imports a league of 12 teams with 2 RB slots, in an NFL whose only scorers are running backs with `RUNNING_BACK_AVERAGES`. */
export async function createRunningBackLeague(server: TestServer) {
  const { world, sleeper } = server.platforms;
  const runningBacks = world.listActivePlayers(2026).filter(player => player.position === 'RB');
  const playerIds = runningBacks.map(player => player.id);
  const stats = RUNNING_BACK_AVERAGES.map((points, index) => [
    playerIds[index],
    { gp: 1, rush_yd: points * 10 },
  ]);
  sleeper.overrideResponses(/\/stats\//, (_request, response) => response.json(Object.fromEntries(stats)));

  const { source, externalLeagueId } = server.addSleeperLeague({ teamCount: 12 });
  const [season] = source.seasons;
  season.rosterSlots = season.rosterSlots.filter(slot => slot.name !== 'FLEX');
  season.transactions = [];
  replaceRosters(season, playerIds);

  const user = await server.createUser();
  await claimTeam(user, (await linkLeague(user, { externalLeagueId })).id, season.teams[0].name);
  await waitForValuation(server.context.pool);
  const names = runningBacks.map(player => `${player.firstName} ${player.lastName}`);
  return { session: user.session, bestName: names[0], replacementName: names[24] };
}
