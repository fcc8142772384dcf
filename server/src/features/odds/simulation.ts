import { setImmediate } from 'node:timers/promises';
import { groupBy, uniq } from 'es-toolkit';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';
import { countRemainingResults } from './certainty';
import type { PlayoffRace, RaceTeam } from './playoffRace';
import { getQualificationRules, selectQualifiers, type FinalRecord } from './qualification';
import { drawNormal, estimateScoreDistribution, type ScoreDistribution } from './scoreModel';

/** A fixed seed keeps the odds from changing between syncs that bring no new result. */
const SEED = 1920;
/** The event loop runs after this many simulations, which take a few milliseconds. */
const BATCH_SIZE = 1000;

/** A team's totals over all simulations. */
export interface SimulationTotals {
  team: RaceTeam;
  qualifiedCount: number;
  addedWinCount: number;
  nextGameWonCount: number;
  qualifiedAfterWinCount: number;
}

/** A team in the current simulation. Every simulation overwrites the same objects, to avoid allocation. */
interface TeamState extends FinalRecord {
  readonly totals: SimulationTotals;
  readonly distribution: ScoreDistribution;
  readonly finalResultCount: number;
  trueMean: number;
  weekPoints: number;
  addedWins: number;
  hasWonNextGame: boolean | null;
}

interface WeekSchedule {
  /** Each team once, also in a doubleheader. */
  teams: TeamState[];
  games: { home: TeamState; away: TeamState }[];
  /** A reused buffer for finding the median. */
  sortedPoints: Float64Array;
}

function createTeamState(race: PlayoffRace, team: RaceTeam): TeamState {
  return {
    totals: { team, qualifiedCount: 0, addedWinCount: 0, nextGameWonCount: 0, qualifiedAfterWinCount: 0 },
    distribution: estimateScoreDistribution(team, race.teams),
    finalResultCount: team.wins + team.losses + team.ties + countRemainingResults(race, team),
    division: team.division,
    winRate: 0,
    pointsFor: 0,
    trueMean: 0,
    weekPoints: 0,
    addedWins: 0,
    hasWonNextGame: null,
  };
}

function listWeekSchedules({ remainingGames }: PlayoffRace, states: TeamState[]): WeekSchedule[] {
  const statesByTeamId = new Map(states.map(state => [state.totals.team.teamId, state]));
  return Object.values(groupBy(remainingGames, game => game.week)).map(weekGames => {
    const games = weekGames.flatMap(({ homeTeamId, awayTeamId }) => {
      const [home, away] = [statesByTeamId.get(homeTeamId), statesByTeamId.get(awayTeamId)];
      return home && away ? { home, away } : [];
    });
    const teams = uniq(games.flatMap(({ home, away }) => [home, away]));
    return { games, teams, sortedPoints: new Float64Array(teams.length) };
  });
}

/** With an odd number of teams, the middle team ties the median. */
function awardMedianWins({ teams, sortedPoints }: WeekSchedule): void {
  let index = 0;
  for (const team of teams) sortedPoints[index++] = team.weekPoints;
  sortedPoints.sort();
  const middle = (teams.length - 1) / 2;
  const median = ((sortedPoints[Math.floor(middle)] ?? 0) + (sortedPoints[Math.ceil(middle)] ?? 0)) / 2;
  for (const team of teams) team.addedWins += (Math.sign(team.weekPoints - median) + 1) / 2;
}

function simulateWeek({ teams, games }: WeekSchedule, generator: RandomGenerator): void {
  for (const team of teams) {
    team.weekPoints = team.trueMean + team.distribution.weeklyDeviation * drawNormal(generator);
    team.pointsFor += team.weekPoints;
  }
  for (const { home, away } of games) {
    const isHomeWin = home.weekPoints > away.weekPoints;
    (isHomeWin ? home : away).addedWins += 1;
    home.hasWonNextGame ??= isHomeWin;
    away.hasWonNextGame ??= !isHomeWin;
  }
}

function startSeason(state: TeamState, generator: RandomGenerator): void {
  state.trueMean = state.distribution.mean + state.distribution.meanError * drawNormal(generator);
  state.pointsFor = state.totals.team.pointsFor;
  state.addedWins = 0;
  state.hasWonNextGame = null;
}

function finishSeason(state: TeamState): void {
  const { totals, finalResultCount, addedWins } = state;
  const { wins, ties } = totals.team;
  state.winRate = finalResultCount === 0 ? 0 : (wins + ties / 2 + addedWins) / finalResultCount;
  totals.addedWinCount += addedWins;
  if (state.hasWonNextGame) totals.nextGameWonCount += 1;
}

/** Plays the remaining schedule `simulationCount` times. The same `race` always gives the same totals. */
export async function simulateSeasons(
  race: PlayoffRace,
  simulationCount: number,
): Promise<SimulationTotals[]> {
  const states = race.teams.map(team => createTeamState(race, team));
  const weeks = listWeekSchedules(race, states);
  const rules = getQualificationRules(race);
  const generator = xoroshiro128plus(SEED);

  function simulateSeason(): void {
    for (const state of states) startSeason(state, generator);
    for (const week of weeks) {
      simulateWeek(week, generator);
      if (race.hasMedianGames) awardMedianWins(week);
    }
    for (const state of states) finishSeason(state);
    for (const { totals, hasWonNextGame } of selectQualifiers(states, rules)) {
      totals.qualifiedCount += 1;
      if (hasWonNextGame) totals.qualifiedAfterWinCount += 1;
    }
  }

  for (let index = 1; index <= simulationCount; index += 1) {
    simulateSeason();
    if (index % BATCH_SIZE === 0) await setImmediate();
  }
  return states.map(state => state.totals);
}
