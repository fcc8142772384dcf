import type { ManagerSummary } from '@rafters/contracts/leagues';
import type { AllTimeRow } from '@rafters/contracts/rivalries';
import { groupBy, orderBy, round, sumBy, uniqBy } from 'es-toolkit';
import { calculateWinRate } from '../rankings/standings';
import { calculatePointsPerGame, listDistinctScores, type TeamGame } from './games';
import type { LeagueHistory, TeamSeason } from './history';

/** One manager's share of a league's history, oldest first. */
export interface Career {
  manager: ManagerSummary;
  teamSeasons: TeamSeason[];
  games: TeamGame[];
  totals: AllTimeRow;
}

function calculateTotals(
  { manager, teamSeasons, games }: Omit<Career, 'totals'>,
  titleCount: number,
): AllTimeRow {
  const scores = listDistinctScores(games.filter(game => !game.isPlayoff));
  const playedSeasons = teamSeasons.filter(season => season.wins + season.losses + season.ties > 0);
  const record = {
    wins: sumBy(teamSeasons, season => season.wins),
    losses: sumBy(teamSeasons, season => season.losses),
    ties: sumBy(teamSeasons, season => season.ties),
  };
  return {
    manager,
    ...record,
    winRate: calculateWinRate(record),
    seasonCount: uniqBy(playedSeasons, season => season.year).length,
    pointsFor: round(
      sumBy(scores, score => score.points),
      3,
    ),
    pointsPerGame: calculatePointsPerGame(scores, 'points'),
    playoffCount: teamSeasons.filter(season => season.isPlayoffTeam).length,
    titleCount,
  };
}

/** Returns the career of each manager who has had a team, in the order of the all-time table. */
export function listCareers({ managers, banners, teamSeasons, games }: LeagueHistory): Career[] {
  const seasonsByManager = groupBy(teamSeasons, season => season.team.managerId);
  const gamesByManager = groupBy(games, game => game.team.managerId);
  const careers = managers.flatMap(manager => {
    const ownSeasons = seasonsByManager[manager.managerId];
    if (!ownSeasons) return [];
    const career = { manager, teamSeasons: ownSeasons, games: gamesByManager[manager.managerId] ?? [] };
    const titleCount = banners.filter(banner => banner.champion?.managerId === manager.managerId).length;
    return { ...career, totals: calculateTotals(career, titleCount) };
  });
  return orderBy(
    careers,
    [({ totals }) => totals.wins, ({ totals }) => totals.winRate, ({ totals }) => totals.pointsFor],
    ['desc'],
  );
}
