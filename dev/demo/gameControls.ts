import { NFL_TEAMS } from '@rafters/contracts/football';
import { generateFinalScore } from '../../test/fakes/fakeScoreboard';
import { CURRENT_WEEK } from '../../test/fakes/generator/nflCalendar';
import type { FakeGame } from '../../test/fakes/scoreboardResponses';
import { listWeekGames, refreshGames, resetGames } from '../../test/support/nflGames';
import type { DevelopmentServer } from '../developmentServer';
import type { DemoControl } from './prepareDemo';

function describeScore({ homeTeam, awayTeam, homeScore, awayScore }: FakeGame) {
  return `${NFL_TEAMS[awayTeam].nickname} ${awayScore}, ${NFL_TEAMS[homeTeam].nickname} ${homeScore}`;
}

/** The controls edit the fake scoreboard and let the server poll it, so that the real settlement runs. */
export function createGameControls(server: DevelopmentServer): DemoControl[] {
  async function kickOffNextGame() {
    const game = listWeekGames(server, CURRENT_WEEK).find(({ status }) => status === 'scheduled');
    if (!game) return `Every game of Week ${CURRENT_WEEK} has kicked off.`;
    Object.assign(game, { status: 'live', kickoffAt: new Date() });
    await refreshGames(server.context);
    return `Kickoff: ${describeScore(game)}. Its picks are locked.`;
  }

  async function finishNextGame() {
    const game = listWeekGames(server, CURRENT_WEEK).find(({ status }) => status !== 'final');
    if (!game) return `Every game of Week ${CURRENT_WEEK} is final.`;
    if (game.status === 'scheduled') await kickOffNextGame();
    Object.assign(game, { status: 'final', ...generateFinalScore(game) });
    await refreshGames(server.context);
    return `Final: ${describeScore(game)}.`;
  }

  async function restartWeek() {
    await resetGames(server);
    return `Week ${CURRENT_WEEK} is back to before its first kickoff.`;
  }

  return [
    { label: 'Kick off the next NFL game', run: kickOffNextGame },
    { label: 'Finish the next NFL game', run: finishNextGame },
    { label: 'Restart the NFL week', run: restartWeek },
  ];
}
