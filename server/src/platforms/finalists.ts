import type { PlayoffGameData, SeasonData } from './seasonData';

export type Finalists = Pick<SeasonData, 'championTeamId' | 'runnerUpTeamId'>;

/** Returns the winner and the loser of the final, or nulls while it is undecided. */
export function getFinalists(playoffGames: PlayoffGameData[]): Finalists {
  const finalGame = playoffGames.find(game => game.winnerRank === 1);
  if (!finalGame?.winnerTeamId) return { championTeamId: null, runnerUpTeamId: null };
  const { winnerTeamId, homeTeamId, awayTeamId } = finalGame;
  return {
    championTeamId: winnerTeamId,
    runnerUpTeamId: winnerTeamId === homeTeamId ? awayTeamId : homeTeamId,
  };
}
