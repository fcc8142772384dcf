import { getNflWeekCount } from '@rafters/contracts/football';
import { range } from 'es-toolkit';
import { Router } from 'express';
import { startFakeHttpServer } from './fakeHttpServer';
import type { NflGame } from './generator/nflCalendar';
import type { NflWorld } from './generator/nflWorld';
import { createRandom } from './generator/random';
import { toScheduleResponse, toScoreboardResponse, type FakeGame } from './scoreboardResponses';

/** Returns the score that `game` ends with, which is never a tie. Some teams are stronger all season. */
export function generateFinalScore(game: NflGame) {
  const random = createRandom('score', game.id);
  const [homeScore, awayScore] = [game.homeTeam, game.awayTeam].map(team => {
    const meanTouchdownCount = createRandom('strength', game.year, team).drawFloat(1.4, 3.4);
    return 7 * Math.round(meanTouchdownCount + random.drawFloat(-1.4, 1.4)) + 3 * random.drawInteger(0, 3);
  });
  return { homeScore: homeScore === awayScore ? homeScore + 3 : homeScore, awayScore };
}

function generateSeason(world: NflWorld, year: number): FakeGame[] {
  if (year > world.currentYear) return [];
  return range(1, getNflWeekCount(year) + 1)
    .flatMap(week => world.listWeekGames(year, week))
    .map(game =>
      game.week <= world.getLastFinalWeek(year)
        ? { ...game, status: 'final', ...generateFinalScore(game) }
        : { ...game, status: 'scheduled', homeScore: 0, awayScore: 0 },
    );
}

/** Serves the world's NFL games in ESPN's wire formats. Games change only when the caller edits them. */
export async function startFakeScoreboard(world: NflWorld) {
  const gamesByYear = new Map<number, FakeGame[]>();

  function listGames(year = world.currentYear) {
    if (!gamesByYear.has(year)) gamesByYear.set(year, generateSeason(world, year));
    return gamesByYear.get(year)!;
  }

  const scheduleRoutes = Router().get(
    '/apis/v3/games/ffl/seasons/:year',
    ({ params, query }, response, next) => {
      if (query.view !== 'proTeamSchedules_wl') return next();
      const games = listGames(Number(params.year));
      if (games.length > 0) response.json(toScheduleResponse(games));
      else response.sendStatus(404);
    },
  );
  const scoreboardRoutes = Router().get(
    '/apis/site/v2/sports/football/nfl/scoreboard',
    ({ query }, response) => {
      const year = Number(query.dates);
      response.json(toScoreboardResponse(listGames(year), year, Number(query.week)));
    },
  );

  return {
    ...(await startFakeHttpServer(scoreboardRoutes, scheduleRoutes)),
    /** The season schedule, which belongs to the origin of `ESPN_BASE_URL`. */
    scheduleRoutes,
    /** Each request reads the returned games, so a test can edit them. */
    listGames,
    replaceGames: (year: number, games: FakeGame[]) => void gamesByYear.set(year, games),
    resetGames: () => gamesByYear.clear(),
  };
}
