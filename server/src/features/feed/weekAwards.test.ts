import { expect, test } from 'vitest';
import { calculateWeekAwards } from './weekAwards';

const createTeam = (teamId: string) => ({ teamId });
const createPlayer = (position: string, points: number, isStarter = false) => ({
  positions: [position],
  points,
  isStarter,
});

/** Each of `scores` is one matchup of week 5: `{ home: points, away: points }` by team id. */
function createGames(...scores: Record<string, number>[]) {
  const pairs = scores.map(Object.entries);
  return {
    week: 5,
    isBestBall: false,
    rosterSlots: [
      { name: 'QB', positions: ['QB'] },
      { name: 'RB', positions: ['RB'] },
    ],
    teamWeeks: pairs.flat().map(([teamId, points]) => ({ team: createTeam(teamId), points, lineup: [] })),
    matchups: pairs.map(([[homeId, homePoints], [awayId, awayPoints]]) => ({
      id: homeId + awayId,
      week: 5,
      weekCount: 1,
      homeTeam: createTeam(homeId),
      awayTeam: createTeam(awayId),
      homePoints,
      awayPoints,
    })),
  };
}

test('finds the top score, the closest game and the blowout', () => {
  const awards = calculateWeekAwards(
    createGames({ a: 100.1, b: 100.52 }, { c: 162.4, d: 91.1 }, { e: 90, f: 80 }),
  );

  expect(awards).toMatchObject({
    topScore: { team: { teamId: 'c' }, points: 162.4 },
    closestGame: { leadingTeam: { teamId: 'b' }, margin: 0.42 },
    blowout: { matchupId: 'cd', margin: 71.3 },
  });
});

test('does not call the only game of a week a blowout too', () => {
  expect(calculateWeekAwards(createGames({ a: 100, b: 90 })).blowout).toBeNull();
});

test('does not count a game against a score of 0', () => {
  expect(calculateWeekAwards(createGames({ a: 100, b: 90 }, { c: 100, d: 0 })).blowout).toBeNull();
});

test('has no awards for a week without scores', () => {
  expect(calculateWeekAwards(createGames({ a: 0, b: 0 }))).toBeNull();
});

test('does not count the margin of a two-week game after its first week', () => {
  const games = createGames({ a: 100, b: 90 });
  games.matchups[0].weekCount = 2;

  expect(calculateWeekAwards(games).closestGame).toBeNull();
});

test('gives no award to a team without an opponent', () => {
  const games = createGames({ a: 100, b: 90 });
  games.teamWeeks.push({ team: createTeam('eliminated'), points: 150, lineup: [] });

  expect(calculateWeekAwards(games).topScore.points).toBe(100);
});

test('counts only the bench points that a legal lineup would have added', () => {
  const games = createGames({ a: 50, b: 25 });
  games.teamWeeks[0].lineup = [
    createPlayer('QB', 45, true),
    createPlayer('RB', 5, true),
    createPlayer('QB', 40),
  ];
  games.teamWeeks[1].lineup = [
    createPlayer('QB', 20, true),
    createPlayer('RB', 5, true),
    createPlayer('RB', 17.5),
  ];

  expect(calculateWeekAwards(games).benchPoints).toEqual({ team: { teamId: 'b' }, points: 12.5 });
});

test('has no bench award in best ball', () => {
  const games = { ...createGames({ a: 5, b: 25 }), isBestBall: true };
  games.teamWeeks[0].lineup = [createPlayer('RB', 5, true), createPlayer('RB', 17.5)];

  expect(calculateWeekAwards(games).benchPoints).toBeNull();
});

test('has no bench award without lineups', () => {
  expect(calculateWeekAwards(createGames({ a: 100, b: 90 })).benchPoints).toBeNull();
});
