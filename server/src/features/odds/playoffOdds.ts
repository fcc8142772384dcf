import type { PlayoffOutlook } from '@rafters/contracts/rankings';
import { meanBy } from 'es-toolkit';
import { countRemainingResults, isOutcomeCertain } from './certainty';
import type { PlayoffRace } from './playoffRace';
import { simulateSeasons } from './simulation';

const SIMULATION_COUNT = 10_000;

/** Adds one trial with the probability `prior`, so that a lucky or unlucky sample cannot give exactly 0 or 1. */
function estimateProbability(successCount: number, trialCount: number, prior: number): number {
  return (successCount + prior) / (trialCount + 1);
}

/** Returns each team's outlook, in the order of `race.teams`. The odds add up to the number of playoff spots. */
export async function calculatePlayoffOutlooks(
  race: PlayoffRace,
  simulationCount = SIMULATION_COUNT,
): Promise<{ teamId: string; outlook: PlayoffOutlook }[]> {
  const allTotals = await simulateSeasons(race, simulationCount);
  const undecidedTotals = allTotals.filter(({ team }) => !isOutcomeCertain(race, team));
  // An equal share of the open spots is the one prior that leaves the sum of the odds unchanged.
  const equalShare = meanBy(undecidedTotals, totals => totals.qualifiedCount) / simulationCount;

  return allTotals.map(totals => {
    const { team, qualifiedCount, nextGameWonCount, qualifiedAfterWinCount } = totals;
    const odds = undecidedTotals.includes(totals)
      ? estimateProbability(qualifiedCount, simulationCount, equalShare)
      : qualifiedCount / simulationCount;
    const hasNextGame = countRemainingResults(race, team) > 0;
    const outlook = {
      odds,
      oddsAfterWin: hasNextGame ? estimateProbability(qualifiedAfterWinCount, nextGameWonCount, odds) : null,
      oddsAfterLoss: hasNextGame
        ? estimateProbability(
            qualifiedCount - qualifiedAfterWinCount,
            simulationCount - nextGameWonCount,
            odds,
          )
        : null,
      projectedWins: team.wins + totals.addedWinCount / simulationCount,
    };
    return { teamId: team.teamId, outlook };
  });
}
