import { range } from 'es-toolkit';
import { Router } from 'express';
import { startFakeHttpServer } from '../fakes/fakeHttpServer';
import { hasRecording, readRecording } from './recordingFiles';

export const MFL_SET_NAMES = ['nineteen-seasons', 'two-conferences-2025'];

function findRecording(setName: string, fileName: string) {
  return hasRecording('mfl', setName, fileName) ? readRecording('mfl', setName, fileName) : undefined;
}

/** One set has a response for each week instead of one for `W=YTD`. */
function joinWeeklyResults(setName: string, year: string) {
  const weeks = range(1, 19).flatMap(
    week => findRecording(setName, `${year}/weeklyResults-${week}.json`)?.weeklyResults ?? [],
  );
  return { allWeeklyResults: { weeklyResults: weeks } };
}

function findExport(year: string, { TYPE: type, L: leagueId, BRACKET_ID: bracketId }) {
  // Each set trimmed the season's one player list to its own players.
  if (type === 'players') {
    const players = MFL_SET_NAMES.flatMap(
      name => findRecording(name, `${year}/players.json`)?.players.player ?? [],
    );
    return leagueId ? undefined : { players: { player: players } };
  }

  const setName = MFL_SET_NAMES.find(
    name => findRecording(name, `${year}/league.json`)?.league.id === leagueId,
  );
  if (!setName) {
    const unrelatedLeague = findRecording('nineteen-seasons', `unrelated-league-same-id-${year}.json`);
    return unrelatedLeague?.league.id === leagueId
      ? unrelatedLeague
      : findRecording('errors', 'invalid-league.json');
  }
  // The one recording of the rules stands for every season's.
  if (type === 'rules') return findRecording(setName, 'rules.json');
  const body = findRecording(setName, `${year}/${bracketId ? `${type}-${bracketId}` : type}.json`);
  return !body && type === 'weeklyResults' ? joinWeeklyResults(setName, year) : body;
}

/** Serves the recorded MyFantasyLeague leagues. An unrecorded export is a 404. */
export function startMflReplay() {
  return startFakeHttpServer(
    Router().get('/:year/export', ({ params, query }, response, next) => {
      const body = findExport(params.year, query);
      if (body) response.json(body);
      else next();
    }),
  );
}
