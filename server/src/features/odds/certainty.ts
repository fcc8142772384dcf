import { uniqBy } from 'es-toolkit';
import { calculateWinRate } from '../rankings/standings';
import type { PlayoffRace, RaceTeam } from './playoffRace';
import { getQualificationRules, selectQualifiers } from './qualification';

/** Returns how many results a team has left: its games, and one median game for each week in which it plays. */
export function countRemainingResults(
  { remainingGames, hasMedianGames }: PlayoffRace,
  { teamId }: RaceTeam,
): number {
  const games = remainingGames.filter(game => game.homeTeamId === teamId || game.awayTeamId === teamId);
  return games.length + (hasMedianGames ? uniqBy(games, game => game.week).length : 0);
}

/** In the best case `subject` wins every game and tiebreak while every other team loses. The worst case is the reverse. */
function qualifiesInExtremeCase(
  race: PlayoffRace,
  subject: RaceTeam,
  extremeCase: 'best' | 'worst',
): boolean {
  const records = race.teams.map(team => {
    const winsAll = (team === subject) === (extremeCase === 'best');
    const resultCount = countRemainingResults(race, team);
    const record = winsAll
      ? { ...team, wins: team.wins + resultCount }
      : { ...team, losses: team.losses + resultCount };
    return { team, division: team.division, winRate: calculateWinRate(record), pointsFor: Number(winsAll) };
  });
  return selectQualifiers(records, getQualificationRules(race)).some(({ team }) => team === subject);
}

/**
 * Returns whether no results can change whether `team` qualifies. The extreme cases ignore that rivals play each other,
 * so true is always right, and false can lag the exact answer.
 */
export function isOutcomeCertain(race: PlayoffRace, team: RaceTeam): boolean {
  return qualifiesInExtremeCase(race, team, 'best') === qualifiesInExtremeCase(race, team, 'worst');
}
