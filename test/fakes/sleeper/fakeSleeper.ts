import { Router } from 'express';
import { startFakeHttpServer } from '../fakeHttpServer';
import type { GeneratedLeague, GeneratedSeason } from '../generator/generateLeague';
import type { NflWorld } from '../generator/nflWorld';
import {
  getSleeperLeagueId,
  toBracketResponse,
  toDraftPicksResponse,
  toDraftResponse,
  toLeagueResponse,
  toMatchupsResponse,
  toRosterResponse,
  toTransactionsResponse,
  toUsersResponse,
} from './leagueResponses';
import { createNflRoutes } from './nflRoutes';

type SeasonResponder = (request: {
  league: GeneratedLeague;
  season: GeneratedSeason;
  week: number;
}) => unknown;

const SEASON_ROUTES: Record<string, SeasonResponder> = {
  '/v1/league/:id': ({ league, season }) => toLeagueResponse(league, season),
  '/v1/league/:id/users': ({ season }) => toUsersResponse(season),
  '/v1/league/:id/rosters': ({ season }) => season.teams.map(toRosterResponse),
  '/v1/league/:id/matchups/:week': ({ season, week }) => toMatchupsResponse(season, week),
  '/v1/league/:id/transactions/:week': ({ season, week }) => toTransactionsResponse(season, week),
  '/v1/league/:id/winners_bracket': ({ season }) => toBracketResponse(season),
  '/v1/league/:id/losers_bracket': () => [],
  '/v1/league/:id/drafts': ({ league, season }) => [
    { ...toDraftResponse(league, season), slot_to_roster_id: undefined },
  ],
  '/v1/draft/:id': ({ league, season }) => toDraftResponse(league, season),
  '/v1/draft/:id/picks': ({ season }) => toDraftPicksResponse(season),
};

function createLeagueRoutes(leagues: GeneratedLeague[]): Router {
  const router = Router();
  const listSeasons = () => leagues.flatMap(league => league.seasons.map(season => ({ league, season })));

  router.get('/v1/user/:username', (request, response) => {
    const owners = listSeasons().flatMap(({ season }) => season.teams.map(team => team.owner));
    const owner = owners.find(candidate => candidate?.name === request.params.username);
    response.json(owner ? { user_id: owner.id, username: owner.name } : null);
  });

  router.get('/v1/user/:userId/leagues/nfl/:year', ({ params }, response) => {
    const matches = listSeasons().filter(
      ({ season }) =>
        season.year === Number(params.year) && season.teams.some(team => team.owner?.id === params.userId),
    );
    response.json(matches.map(({ league, season }) => toLeagueResponse(league, season)));
  });

  for (const [path, createResponse] of Object.entries(SEASON_ROUTES)) {
    router.get(path, ({ params }, response, next) => {
      const match = listSeasons().find(
        ({ league, season }) => getSleeperLeagueId(league, season.year) === params.id,
      );
      if (match) response.json(createResponse({ ...match, week: Number(params.week) }));
      else next();
    });
  }
  return router;
}

/** Serves generated leagues in Sleeper's wire format. */
export async function startFakeSleeper(world: NflWorld) {
  const leagues: GeneratedLeague[] = [];
  return {
    ...(await startFakeHttpServer(createLeagueRoutes(leagues), createNflRoutes(world))),
    /** Returns the league ID to link. */
    addLeague(league: GeneratedLeague): string {
      leagues.push(league);
      return getSleeperLeagueId(league);
    },
  };
}
