import type { FinalStanding, ImportedSeason, SeasonBanner, VaultSeason } from '@rafters/contracts/vault';
import { formatNumber } from '../../../utils/formatNumber';

export function findStanding(season: ImportedSeason, teamId: string | null): FinalStanding | null {
  return season.standings.find(team => team.teamId === teamId) ?? null;
}

export function getSeasonBanner(season: VaultSeason): SeasonBanner {
  if (season.isManual) return { ...season, isComplete: true };
  return {
    year: season.year,
    isComplete: season.isComplete,
    champion: findStanding(season, season.championTeamId),
    runnerUp: findStanding(season, season.runnerUpTeamId),
  };
}

/** Returns "132.40–118.20" if the bracket ends with the champion beating the runner-up. An override may contradict it. */
function findFinalScore({ bracket, championTeamId, runnerUpTeamId }: ImportedSeason): string | null {
  const sides = bracket.at(-1)?.games.flatMap(game => game.sides) ?? [];
  const championSide = sides.find(side => side.team.teamId === championTeamId);
  const runnerUpSide = sides.find(side => side.team.teamId === runnerUpTeamId);
  if (!championSide?.isWinner || !runnerUpSide) return null;
  return `${formatNumber(championSide.points, 2)}–${formatNumber(runnerUpSide.points, 2)}`;
}

export function describeFinal(season: VaultSeason): string {
  const { champion, runnerUp, isComplete } = getSeasonBanner(season);
  if (!champion)
    return isComplete
      ? 'Your platform kept no final for this season.'
      : 'This banner goes up after the final.';
  if (!runnerUp) return 'Banners hang forever.';
  const score = season.isManual ? null : findFinalScore(season);
  return score ? `${score} over ${runnerUp.name} in the final.` : `Finished ahead of ${runnerUp.name}.`;
}
