import { startFakeHttpServer } from '../fakes/fakeHttpServer';
import { getRecordingPath, hasRecording, readRecording } from './recordingFiles';

export const SLEEPER_SET_NAMES = [
  'dynasty-idp',
  'dynasty-superflex',
  'dynasty-two-week-final',
  'keeper-median',
  'redraft-superflex',
];

const LIST_PATH_PATTERN =
  /\/(matchups\/\d+|transactions\/\d+|drafts|picks|traded_picks|winners_bracket|losers_bracket)$/;

export function getRecordedLeagueId(setName: string): string {
  return readRecording('sleeper', setName, 'manifest.json').entry_league_id;
}

/** Serves all recorded Sleeper leagues with the recorded NFL data. An unrecorded list is empty; anything else is a 404. */
export function startSleeperReplay() {
  return startFakeHttpServer((request, response, next) => {
    const fileName = `.${request.path}.json`;
    const setName = [...SLEEPER_SET_NAMES, 'nfl'].find(name => hasRecording('sleeper', name, fileName));
    if (setName) response.sendFile(fileName, { root: getRecordingPath('sleeper', setName) });
    else if (LIST_PATH_PATTERN.test(request.path)) response.json([]);
    else next();
  });
}
