import { toMerged, uniqBy } from 'es-toolkit';
import { Router } from 'express';
import { createLeagueRoutes, GAME_PATH, type LeagueRequest } from '../fakes/espn/leagueRoutes';
import { startFakeHttpServer } from '../fakes/fakeHttpServer';
import { readRecording } from './recordingFiles';

export const ESPN_SET_NAMES = [
  'both-eras-2015-2018',
  'eleven-seasons-trimmed',
  'full-season-2025',
  'transactions-2025',
];

function listRecordedResponses() {
  return ESPN_SET_NAMES.flatMap(setName => {
    const { league_id, files } = readRecording('espn', setName, 'index.json');
    return Object.keys(files).map(fileName => {
      const query = new URLSearchParams(files[fileName].query);
      const body = readRecording('espn', setName, fileName);
      return {
        leagueId: String(league_id),
        year: parseInt(fileName),
        views: query.getAll('view'),
        week: Number(query.get('scoringPeriodId')),
        // The routes add the array around a pre-2018 body, which only one set has kept.
        body: query.has('seasonId') ? [body].flat()[0] : body,
      };
    });
  });
}

const responses = listRecordedResponses();

function collectPlayers(value) {
  if (typeof value !== 'object' || value === null) return [];
  return value.fullName && value.id ? [value] : Object.values(value).flatMap(collectPlayers);
}

/** Returns every player that a recording names, with the newest year in which one does. */
export function listRecordedPlayers() {
  const newestFirst = responses.toSorted((first, second) => second.year - first.year);
  const players = newestFirst.flatMap(({ year, body }) =>
    collectPlayers(body).map(({ id, fullName, defaultPositionId, proTeamId }) => ({
      id,
      fullName,
      defaultPositionId,
      proTeamId,
      year,
    })),
  );
  return uniqBy(players, player => player.id);
}

/** No set with trades has player cards, so they are rebuilt from the recorded transactions. */
function toPlayerCards(transactions, playerIds: number[]) {
  return {
    players: playerIds.map(id => ({
      id,
      transactions: transactions.filter(row => row.items?.some(item => item.playerId === id)),
    })),
  };
}

function getLeagueBody({ leagueId, year, views, week, filter }: LeagueRequest) {
  const findBodies = (viewNames: string[], viewWeek = 0) =>
    responses
      .filter(
        response =>
          response.leagueId === leagueId && response.year === year && (response.week || 0) === viewWeek,
      )
      .filter(response => response.views.some(view => viewNames.includes(view)))
      .map(response => response.body);

  if (views.includes('mBoxscore')) return findBodies(views, week)[0] ?? 404;
  if (views.includes('mTransactions2') || views.includes('kona_playercard')) {
    const [body] = findBodies(['mTransactions2']);
    if (!body) return 404;
    const transactions = body.transactions ?? body;
    if (views.includes('kona_playercard'))
      return toPlayerCards(transactions, filter.players!.filterIds.value);
    return { transactions: transactions.filter(row => row.scoringPeriodId === week) };
  }
  const bodies = findBodies(views);
  return bodies.length > 0 ? bodies.reduce((merged, body) => toMerged(merged, body)) : 404;
}

/** Serves the recorded ESPN leagues. Views are merged as ESPN merges them, and an unrecorded one is a 404. */
export function startEspnReplay() {
  const players = listRecordedPlayers();
  const playerRoutes = Router().get(
    `${GAME_PATH}/seasons/:year/players`,
    (_request, response) => void response.json(players),
  );
  return startFakeHttpServer(createLeagueRoutes(getLeagueBody), playerRoutes);
}
