import { chunk, range, sum } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculatePlayoffOutlooks } from './playoffOdds';
import { getQualificationRules, selectQualifiers } from './qualification';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 150 };

/** Teams are numbered from 0 and have played ten games. Each of `weeks` lists its teams in pairs. */
function createRace({ wins, weeks, divisions = [], scores = [], ...settings }) {
  return {
    playoffTeamCount: 2,
    hasMedianGames: false,
    ...settings,
    teams: wins.map((winCount, index) => ({
      teamId: String(index),
      division: divisions[index] ?? null,
      wins: winCount,
      losses: 10 - winCount,
      ties: 0,
      pointsFor: sum(scores[index] ?? []),
      scores: scores[index] ?? [],
    })),
    remainingGames: weeks.flatMap((teamIndexes, weekIndex) =>
      chunk(teamIndexes, 2).map(([home, away]) => ({
        week: 11 + weekIndex,
        homeTeamId: String(home),
        awayTeamId: String(away),
      })),
    ),
  };
}

async function calculateOdds(race, simulationCount?) {
  return (await calculatePlayoffOutlooks(race, simulationCount)).map(({ outlook }) => outlook.odds);
}

/** Returns the teams' win totals after each combination of home wins, ties and away wins. */
function listPossibleWinTotals({ teams, remainingGames }) {
  return remainingGames.reduce(
    (allTotals, { homeTeamId, awayTeamId }) =>
      allTotals.flatMap(totals =>
        [0, 0.5, 1].map(share =>
          totals
            .with(homeTeamId, totals[homeTeamId] + share)
            .with(awayTeamId, totals[awayTeamId] + 1 - share),
        ),
      ),
    [teams.map(team => team.wins)],
  );
}

/** `tiebreak` is 1 if the team wins every tiebreak, and -1 if it loses them. */
function isQualified(race, winTotals, teamIndex, tiebreak) {
  const records = race.teams.map(({ division }, index) => ({
    division,
    winRate: winTotals[index],
    pointsFor: index === teamIndex ? tiebreak : 0,
  }));
  return selectQualifiers(records, getQualificationRules(race)).includes(records[teamIndex]);
}

const forSixTeams = arbitrary => fc.array(arbitrary, { minLength: 6, maxLength: 6 });
const raceArbitrary = fc
  .record({
    wins: forSixTeams(fc.integer({ min: 2, max: 8 })),
    divisions: forSixTeams(fc.constantFrom(null, 'East', 'West')),
    scores: forSixTeams(fc.array(fc.integer({ min: 40, max: 200 }), { maxLength: 4 })),
    weeks: fc.array(fc.shuffledSubarray(range(6), { minLength: 6 }), { minLength: 1, maxLength: 2 }),
    playoffTeamCount: fc.integer({ min: 1, max: 6 }),
    hasMedianGames: fc.boolean(),
  })
  .map(createRace);

test('the odds add up to the number of playoff spots', async () => {
  await fc.assert(
    fc.asyncProperty(raceArbitrary, async race => {
      expect(sum(await calculateOdds(race, 200))).toBeCloseTo(race.playoffTeamCount, 9);
    }),
    PROPERTY_OPTIONS,
  );
});

test('odds of 0 or 1 hold for every possible result', async () => {
  await fc.assert(
    fc.asyncProperty(raceArbitrary, async race => {
      const allOdds = await calculateOdds({ ...race, hasMedianGames: false }, 20);
      const possibleTotals = listPossibleWinTotals(race);

      allOdds.forEach((odds, index) => {
        if (odds === 1)
          expect(possibleTotals.every(totals => isQualified(race, totals, index, -1))).toBe(true);
        if (odds === 0)
          expect(possibleTotals.some(totals => isQualified(race, totals, index, 1))).toBe(false);
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('a clinched team has 1 and an eliminated team 0', async () => {
  const odds = await calculateOdds(createRace({ wins: [9, 5, 5, 1], weeks: [[0, 3, 1, 2]] }));

  expect(odds).toEqual([1, expect.closeTo(0.5, 1), expect.closeTo(0.5, 1), 0]);
});

test('a lead that rests on the points tiebreak is not certain', async () => {
  const scores = [
    [900, 901],
    [50, 51],
  ];

  const [odds] = await calculateOdds(
    createRace({ wins: [6, 5], scores, weeks: [[0, 1]], playoffTeamCount: 1 }),
  );

  expect(odds).toBeGreaterThan(0.999);
  expect(odds).toBeLessThan(1);
});

test('a division winner qualifies ahead of a better record', async () => {
  const divisions = ['East', 'East', 'West', 'West'];

  expect(await calculateOdds(createRace({ wins: [9, 7, 3, 1], divisions, weeks: [[0, 1, 2, 3]] }))).toEqual([
    1, 0, 1, 0,
  ]);
});

test('a median game keeps a team that is two wins behind in the race', async () => {
  const race = createRace({ wins: [9, 6, 4, 1], weeks: [[0, 1, 2, 3]], hasMedianGames: true });

  expect((await calculateOdds(race))[2]).toBeGreaterThan(0.1);
});

test('a week with median games has one win for each team', async () => {
  const race = createRace({ wins: [5, 5, 5, 5], weeks: [[0, 1, 2, 3]], hasMedianGames: true });

  const outlooks = await calculatePlayoffOutlooks(race);

  expect(sum(outlooks.map(({ outlook }) => outlook.projectedWins))).toBeCloseTo(24);
});

test('higher scores so far give better odds', async () => {
  const scores = [
    [110, 140],
    [90, 120],
  ];

  const [odds] = await calculateOdds(
    createRace({ wins: [5, 5], scores, weeks: [[0, 1]], playoffTeamCount: 1 }),
  );

  expect(odds).toBeGreaterThan(0.55);
});

test('a deciding game separates the odds after a win and after a loss', async () => {
  const [{ outlook }] = await calculatePlayoffOutlooks(
    createRace({ wins: [5, 5], weeks: [[0, 1]], playoffTeamCount: 1 }),
  );

  expect([outlook.oddsAfterWin, outlook.oddsAfterLoss]).toEqual([expect.closeTo(1), expect.closeTo(0)]);
});

test('the same race gives the same odds', async () => {
  const race = createRace({ wins: [5, 5, 5, 5], weeks: [[0, 1, 2, 3]] });

  expect(await calculateOdds(race)).toEqual(await calculateOdds(race));
});
