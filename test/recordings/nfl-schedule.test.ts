import { readdirSync } from 'node:fs';
import { differenceInMinutes } from 'date-fns';
import { keyBy, pick } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  mapSeasonSchedule,
  seasonScheduleSchema,
} from '../../server/src/platforms/scoreboard/seasonSchedule';
import {
  mapWeekScoreboard,
  weekScoreboardSchema,
} from '../../server/src/platforms/scoreboard/weekScoreboard';
import { refreshGames } from '../support/nflGames';
import { startContest } from '../support/pickemActions';
import { setUpTestServer } from '../support/setUpTestServer';
import { readReferenceGames } from './nflReference';
import { getRecordingPath, readRecording } from './recordingFiles';

const CANCELLED_FILE_NAME = 'scoreboard_2022_week_17_canceled_trimmed.json';
const BUF_CIN_GAME_ID = '401437947';

const server = await setUpTestServer();
const fileNames = readdirSync(getRecordingPath('nfl-schedule')).filter(name => name !== 'index.json');

function parseRecording(fileName: string) {
  const body = readRecording('nfl-schedule', fileName);
  return fileName.startsWith('scoreboard')
    ? mapWeekScoreboard(weekScoreboardSchema.parse(body))
    : mapSeasonSchedule(Number(/\d{4}/.exec(fileName)), seasonScheduleSchema.parse(body));
}

function selectFields(games, fieldNames: string[]) {
  return keyBy(
    games.map(game => pick(game, ['id', ...fieldNames])),
    game => game.id,
  );
}

const findReferenceGame = game => readReferenceGames(game.year).find(({ id }) => id === game.id);

test.each(fileNames)('%s has the games of the reference', fileName => {
  const games = parseRecording(fileName).filter(game => game.id !== BUF_CIN_GAME_ID);
  const expectedGames = readReferenceGames(games[0].year).filter(
    ({ week }) => !fileName.startsWith('scoreboard') || week === games[0].week,
  );
  const fieldNames = ['week', 'homeTeam', 'awayTeam'];

  expect(selectFields(games, fieldNames)).toEqual(selectFields(expectedGames, fieldNames));
});

// The schedules with undecided times were recorded before games were flexed.
test('kickoffs equal the reference, except one that ESPN lists 15 minutes earlier', () => {
  const games = fileNames
    .filter(name => !name.includes('tbd'))
    .flatMap(parseRecording)
    .filter(findReferenceGame);

  const offsets = games.map(game => ({
    id: game.id,
    minutes: differenceInMinutes(game.kickoffAt, findReferenceGame(game).kickoffAt),
  }));

  expect(offsets.filter(({ minutes }) => minutes !== 0)).toEqual([{ id: '401671829', minutes: -15 }]);
});

test('every final game has the score of the reference', () => {
  const games = fileNames.flatMap(parseRecording).filter(game => game.status === 'final');
  const fieldNames = ['homeScore', 'awayScore'];

  expect(games).toHaveLength(20);
  expect(selectFields(games, fieldNames)).toEqual(selectFields(games.map(findReferenceGame), fieldNames));
});

test.each([
  ['pro_team_schedules_2024_with_tbd.json', 21],
  ['pro_team_schedules_2026_with_tbd.json', 24],
])('%s has %d games without a kickoff', (fileName, expectedCount) => {
  expect(parseRecording(fileName).filter(game => game.kickoffAt === null)).toHaveLength(expectedCount);
});

test('the cancelled 2022 BUF-CIN game voids a weekly pick and a survivor pick', async () => {
  const { scoreboard } = server.platforms;
  const unplayed = { status: 'scheduled', homeScore: 0, awayScore: 0 };
  scoreboard.replaceGames(
    2022,
    parseRecording(CANCELLED_FILE_NAME).map(game => ({ ...game, ...unplayed })),
  );
  const league = await server.createLeague();
  const { member } = league;
  server.clock.setTime('2022-12-28');
  await refreshGames(server.context);
  const weekly = await startContest(league, { type: 'weekly', matchupSource: 'nfl' });
  const survivor = await startContest(league, { type: 'survivor' });
  await weekly.submitPick(member, { gameId: BUF_CIN_GAME_ID, choice: 'CIN' }).expect(204);
  await survivor.submitPick(member, { week: 17, choice: 'BUF' }).expect(204);

  scoreboard.overrideResponses(/scoreboard/, (_request, response) =>
    response.json(readRecording('nfl-schedule', CANCELLED_FILE_NAME)),
  );
  server.clock.setTime('2023-01-06');
  await refreshGames(server.context);

  expect((await weekly.getBoard(member)).games.at(-1)).toMatchObject({
    result: 'cancelled',
    ownResult: 'void',
  });
  expect((await survivor.getBoard(member)).entries[0].picks).toMatchObject([
    { choice: 'BUF', result: 'void' },
  ]);
  expect(await weekly.getPointsByWeek(member)).toEqual({});
});
