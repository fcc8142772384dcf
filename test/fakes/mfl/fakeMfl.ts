import { Router, urlencoded, type Request, type Response } from 'express';
import { startFakeHttpServer } from '../fakeHttpServer';
import type { GeneratedLeague } from '../generator/generateLeague';
import type { NflWorld } from '../generator/nflWorld';
import { createSeasonExports, toPlayerResponse, toWireFormat } from './exportResponses';

/** Stands for the `wwwNN` host that the API host redirects a league's requests to. */
const LEAGUE_HOST_PATH = '/www42';

/** The fake reads it on each request, so a test can edit it. */
export interface FakeMflLeague {
  source: GeneratedLeague;
  externalLeagueId: string;
  isPrivate: boolean;
  /** The login of the first team's owner. */
  signInFields: { username: string; password: string };
  /** What a sign-in returns. */
  cookie: string;
  /** Invalidates the cookie of earlier sign-ins. */
  expireCredentials(): void;
}

/** Like a real old league, one with several seasons had another id in its first. */
function getSeasonId({ source, externalLeagueId }: FakeMflLeague, year: number): string {
  return source.seasons.length > 1 && year === source.seasons[0].year
    ? `9${externalLeagueId}`
    : externalLeagueId;
}

function isSignedIn(league: FakeMflLeague, request: Request): boolean {
  return request.get('Cookie') === `MFL_USER_ID=${encodeURIComponent(league.cookie)}`;
}

function sendExport(response: Response, body: object) {
  response.json(toWireFormat({ version: '1.0', ...body }));
}

/** Serves generated leagues in MyFantasyLeague's wire format. */
export async function startFakeMfl(world: NflWorld) {
  const leagues: FakeMflLeague[] = [];

  function getLeagueExport(request: Request) {
    const year = Number(request.params.year);
    const { L: leagueId, TYPE: type } = request.query;
    const league = leagues.find(candidate => getSeasonId(candidate, year) === leagueId);
    const season = league?.source.seasons.find(candidate => candidate.year === year);
    if (!league || !season) return { error: { $t: `Invalid league ID ${leagueId}` } };
    if (league.isPrivate && !isSignedIn(league, request))
      return { error: { $t: `API requires logged in user in league ID ${leagueId}` } };

    const homeUrls = league.source.seasons.map(
      other =>
        `http://${request.host}${LEAGUE_HOST_PATH}/${other.year}/home/${getSeasonId(league, other.year)}`,
    );
    return createSeasonExports(world, season, homeUrls)[String(type)]({
      isSignedIn: isSignedIn(league, request),
    });
  }

  function listAccountLeagues(request: Request) {
    const year = Number(request.query.YEAR);
    return leagues
      .filter(league => isSignedIn(league, request))
      .flatMap(league =>
        league.source.seasons
          .filter(season => season.year === year)
          .map(season => ({ league_id: getSeasonId(league, year), name: season.leagueName })),
      );
  }

  const routes = Router()
    .post('/:year/login', urlencoded(), ({ body }, response) => {
      const league = leagues.find(
        ({ signInFields }) =>
          signInFields.username === body.USERNAME.toLowerCase() && signInFields.password === body.PASSWORD,
      );
      response
        .type('html')
        .send(
          league ? `<status MFL_USER_ID="${league.cookie}">OK</status>` : '<error>Invalid Password</error>',
        );
    })
    .get('/fflnetdynamic:year/mfl_status.json', ({ params }, response) => {
      sendExport(response, {
        mfl_status: { weeks: { CompletedWeek: world.getLastFinalWeek(Number(params.year)) } },
      });
    })
    .get('/:year/export', (request, response) => {
      if (request.query.L) return response.redirect(LEAGUE_HOST_PATH + request.url);
      if (request.query.TYPE === 'myleagues')
        return sendExport(response, { leagues: { league: listAccountLeagues(request) } });
      const players = world.listActivePlayers(Number(request.params.year));
      sendExport(response, { players: { player: players.map(player => toPlayerResponse(world, player)) } });
    })
    .get(`${LEAGUE_HOST_PATH}/:year/export`, (request, response) =>
      sendExport(response, getLeagueExport(request)),
    );

  return {
    ...(await startFakeHttpServer(routes)),
    addLeague(source: GeneratedLeague, { isPrivate = false } = {}): FakeMflLeague {
      const league: FakeMflLeague = {
        source,
        isPrivate,
        externalLeagueId: String(50_000 + source.seed),
        signInFields: { username: source.seasons[0].teams[0].owner!.name, password: 'flea-flicker' },
        cookie: `fake+cookie/${source.seed}=`,
        expireCredentials() {
          league.cookie += '=';
        },
      };
      leagues.push(league);
      return league;
    },
  };
}
