import { Router, type Request, type Response } from 'express';

export const GAME_PATH = '/apis/v3/games/ffl';

export interface LeagueRequest {
  leagueId: string;
  year: number;
  views: string[];
  week: number;
  /** The parsed `X-Fantasy-Filter` header. */
  filter: { players?: { filterIds: { value: number[] } } };
  cookie: string | undefined;
}

export function sendEspnError(response: Response, status: 401 | 404) {
  const type = status === 401 ? 'AUTH_LEAGUE_NOT_VISIBLE' : 'GENERAL_NOT_FOUND';
  response.status(status).json({ messages: [type], details: [{ type }] });
}

/** Serves the league routes of both eras. `getBody` returns a league object, or the status of an error. */
export function createLeagueRoutes(getBody: (request: LeagueRequest) => object | 401 | 404): Router {
  function sendLeague(request: Request, response: Response) {
    const { params, query } = request;
    const isHistoryRoute = params.year === undefined;
    const year = Number(params.year ?? query.seasonId);
    if (isHistoryRoute !== year < 2018) return sendEspnError(response, 404);

    const body = getBody({
      leagueId: String(params.leagueId),
      year,
      views: [query.view].flat().map(String),
      week: Number(query.scoringPeriodId),
      filter: JSON.parse(request.get('X-Fantasy-Filter') ?? '{}'),
      cookie: request.get('Cookie'),
    });
    if (typeof body === 'number') sendEspnError(response, body);
    else response.json(isHistoryRoute ? [body] : body);
  }

  return Router()
    .get(`${GAME_PATH}/seasons/:year/segments/0/leagues/:leagueId`, sendLeague)
    .get(`${GAME_PATH}/leagueHistory/:leagueId`, sendLeague);
}
