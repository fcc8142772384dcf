import type { TeamSummary } from '@rafters/contracts/leagues';
import type { BracketGame, BracketRound, SeasonRecap } from '@rafters/contracts/vault';
import { groupBy, pick } from 'es-toolkit';
import { upsertRows } from '../../../database/bulkWrite';
import type { Database } from '../../../database/query';
import type { StoredMatchup } from '../games';
import type { LeagueHistory } from '../history';
import { orderByFinish } from './finalStandings';
import { listRecapSources } from './queries';

function buildBracket(matchups: StoredMatchup[], teams: TeamSummary[]): BracketRound[] {
  function toGame({
    matchupId,
    homeTeamId,
    awayTeamId,
    homePoints,
    awayPoints,
    result,
  }: StoredMatchup): BracketGame[] {
    const [homeTeam, awayTeam] = [homeTeamId, awayTeamId].map(teamId =>
      teams.find(team => team.teamId === teamId),
    );
    if (!homeTeam || !awayTeam) return [];
    const home = { team: homeTeam, points: homePoints, isWinner: result === 'home' };
    const away = { team: awayTeam, points: awayPoints, isWinner: result === 'away' };
    return [{ matchupId, sides: [home, away] }];
  }

  const matchupsByWeek = groupBy(
    matchups.filter(matchup => matchup.kind === 'playoff'),
    matchup => matchup.week,
  );
  return Object.entries(matchupsByWeek).map(([week, round]) => ({
    week: Number(week),
    games: round.flatMap(toGame),
  }));
}

export async function storeSeasonRecaps(
  database: Database,
  seasonIds: string[],
  history: LeagueHistory,
): Promise<void> {
  const sources = await listRecapSources(database, seasonIds);
  const rows = sources.map(({ seasonId, year, finalistIds, bestPickup, hasDraft }) => {
    const teamSeasons = history.teamSeasons.filter(season => season.year === year);
    const standings = orderByFinish(teamSeasons, finalistIds).map(season => ({
      ...season.team,
      ...pick(season, ['wins', 'losses', 'ties', 'pointsFor', 'standingRank']),
    }));
    // Some platforms publish a provisional bracket during the regular season.
    const hasPlayoffs = teamSeasons.some(season => season.isPlayoffTeam);
    const matchups = history.matchups.filter(matchup => matchup.year === year);
    const bracket = hasPlayoffs
      ? buildBracket(
          matchups,
          teamSeasons.map(season => season.team),
        )
      : [];
    return {
      seasonId,
      teamIdsByFinish: standings.map(team => team.teamId),
      recap: { standings, bracket, bestPickup, hasDraft } satisfies SeasonRecap,
    };
  });
  await upsertRows(database, 'season_recaps', ['season_id'], rows);
}
