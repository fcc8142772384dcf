import { Router } from 'express';
import { startFakeHttpServer } from '../fakeHttpServer';
import type { GeneratedLeague } from '../generator/generateLeague';
import type { NflWorld } from '../generator/nflWorld';
import { createSeasonResponses, toPlayerResponse, toSwid } from './leagueResponses';
import { createLeagueRoutes, GAME_PATH, sendEspnError, type LeagueRequest } from './leagueRoutes';

/** The fake reads it on each request, so a test can edit it. */
export interface FakeEspnLeague {
  source: GeneratedLeague;
  externalLeagueId: string;
  isPrivate: boolean;
  /** The valid cookies of the first team's owner. */
  signInFields: { espnS2: string; swid: string };
  /** Invalidates the cookies, and replaces `signInFields` with new ones. */
  expireCredentials(): void;
}

function isSignedIn({ signInFields }: FakeEspnLeague, cookie: string | undefined): boolean {
  return cookie === `espn_s2=${signInFields.espnS2}; SWID=${signInFields.swid}`;
}

function toFanProfile({ source, externalLeagueId }: FakeEspnLeague) {
  const { year, leagueName } = source.seasons.at(-1)!;
  const toPreference = (gameId: number, groups: object[]) => ({
    type: { code: 'fantasy' },
    metaData: { entry: { gameId, seasonId: year, groups } },
  });
  return {
    preferences: [
      { type: { code: 'team' }, metaData: {} },
      toPreference(1, []),
      toPreference(2, [{ groupId: 1, groupName: 'A baseball league' }]),
      toPreference(1, [{ groupId: Number(externalLeagueId), groupName: leagueName }]),
    ],
  };
}

/** Serves generated leagues in ESPN's wire format, for both the fantasy and the fan origin. */
export async function startFakeEspn(world: NflWorld, scheduleRoutes: Router) {
  const leagues: FakeEspnLeague[] = [];

  function getLeagueBody(request: LeagueRequest) {
    const { leagueId, year, views, cookie } = request;
    const league = leagues.find(candidate => candidate.externalLeagueId === leagueId);
    const season = league?.source.seasons.find(candidate => candidate.year === year);
    if (!league || !season || (year < 2018 && !cookie)) return 404;
    if (league.isPrivate && !isSignedIn(league, cookie)) return 401;
    const responses = createSeasonResponses(world, league.source, season);
    return Object.assign(
      { id: Number(leagueId), seasonId: year },
      ...views.map(view => responses[view]?.(request)),
    );
  }

  const otherRoutes = Router()
    .get(`${GAME_PATH}/seasons/:year/players`, ({ params }, response) => {
      response.json(world.listActivePlayers(Number(params.year)).map(toPlayerResponse));
    })
    .get('/apis/v2/fans/:swid', (request, response) => {
      const league = leagues.find(({ signInFields }) => signInFields.swid === request.params.swid);
      if (league && isSignedIn(league, request.get('Cookie'))) response.json(toFanProfile(league));
      else sendEspnError(response, 401);
    });

  return {
    ...(await startFakeHttpServer(scheduleRoutes, createLeagueRoutes(getLeagueBody), otherRoutes)),
    addLeague(source: GeneratedLeague, { isPrivate = false } = {}): FakeEspnLeague {
      const league: FakeEspnLeague = {
        source,
        isPrivate,
        externalLeagueId: String(700_000 + source.seed),
        signInFields: {
          espnS2: `AEBfake%2Bcookie%2F${source.seed}`,
          swid: toSwid(source.seasons[0].teams[0].owner!.id),
        },
        expireCredentials() {
          league.signInFields = { ...league.signInFields, espnS2: `${league.signInFields.espnS2}new` };
        },
      };
      leagues.push(league);
      return league;
    },
  };
}
