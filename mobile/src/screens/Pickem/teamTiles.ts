import { NFL_TEAMS } from '@rafters/contracts/football';
import type { SurvivorGame, SurvivorPick } from '@rafters/contracts/picks';
import { formatKickoff } from './lockTime';

export interface TeamTile {
  nflTeam: string;
  /** "vs MIA", "at MIA" or "Bye". */
  opponent: string;
  /** The kickoff, or why the team cannot be picked. */
  note: string;
  isPicked: boolean;
  isAvailable: boolean;
}

function describeOpponent(nflTeam: string, game: SurvivorGame | undefined): string {
  if (!game) return 'Bye';
  return game.homeTeam === nflTeam ? `vs ${game.awayTeam}` : `at ${game.homeTeam}`;
}

function describeAvailability(game: SurvivorGame | undefined, usedWeek: number | undefined): string {
  if (usedWeek !== undefined) return `Used W${usedWeek}`;
  if (!game) return 'No game';
  return game.isLocked ? 'Locked' : formatKickoff(game.locksAt);
}

/** Returns a tile for each NFL team in `week`, given that week's `games` and all of the viewer's picks. */
export function listTeamTiles(week: number, games: SurvivorGame[], ownPicks: SurvivorPick[]): TeamTile[] {
  const weekPick = ownPicks.find(pick => pick.week === week);
  return Object.keys(NFL_TEAMS).map(nflTeam => {
    const game = games.find(({ homeTeam, awayTeam }) => homeTeam === nflTeam || awayTeam === nflTeam);
    const usedWeek = ownPicks.find(pick => pick.choice === nflTeam && pick.week !== week)?.week;
    return {
      nflTeam,
      opponent: describeOpponent(nflTeam, game),
      note: describeAvailability(game, usedWeek),
      isPicked: weekPick?.choice === nflTeam,
      isAvailable: game?.isLocked === false && usedWeek === undefined && !weekPick?.isLocked,
    };
  });
}
