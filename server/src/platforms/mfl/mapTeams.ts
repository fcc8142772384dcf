import { maxBy, round, sumBy } from 'es-toolkit';
import type { SeasonData, TeamData, TeamRecord } from '../seasonData';
import { isMflUrl } from './hosts';
import type { MflSeason, MflStanding } from './responses';

/** The parts of the mapped season that fill the gaps in standings and rosters. */
type SeasonActivity = Pick<
  SeasonData,
  | 'teamWeeks'
  | 'matchups'
  | 'transactions'
  | 'lastRegularWeek'
  | 'lastFinalWeek'
  | 'championTeamId'
  | 'runnerUpTeamId'
>;

/** An icon is any URL that the owner sets, so phones load it only from MFL's own hosts. */
function getAvatarUrl(icon: string): string | null {
  return icon.startsWith('https://') && URL.canParse(icon) && isMflUrl(new URL(icon))
    ? new URL(icon).href
    : null;
}

function sumPointsFor({ teamWeeks, lastRegularWeek, lastFinalWeek }: SeasonActivity, teamId: string): number {
  const lastWeek = Math.min(lastRegularWeek, lastFinalWeek);
  const weeks = teamWeeks.filter(teamWeek => teamWeek.teamId === teamId && teamWeek.week <= lastWeek);
  return round(
    sumBy(weeks, teamWeek => teamWeek.points),
    3,
  );
}

function sumPointsAgainst({ matchups }: SeasonActivity, teamId: string): number {
  const games = matchups.filter(
    ({ kind, result, homeTeamId, awayTeamId }) =>
      kind === 'regular' && result !== null && [homeTeamId, awayTeamId].includes(teamId),
  );
  return round(
    sumBy(games, game => (game.homeTeamId === teamId ? game.awayPoints : game.homePoints)),
    3,
  );
}

/** The fields follow the league's report settings, so any can be absent. `pf` can include the playoffs. */
function mapRecord(standing: MflStanding, activity: SeasonActivity): TeamRecord | null {
  const [wins, losses, ties] = standing.h2hwlt
    ? standing.h2hwlt.split('-').map(Number)
    : [standing.h2hw, standing.h2hl, standing.h2ht];
  if (wins === null && activity.matchups.length > 0) return null;
  return {
    wins: wins ?? 0,
    losses: losses ?? 0,
    ties: ties ?? 0,
    pointsFor: standing.pf ?? sumPointsFor(activity, standing.id),
    pointsAgainst: standing.pa ?? sumPointsAgainst(activity, standing.id),
  };
}

/** A past season has its last lineups as rosters. `rosters` can still list a player whom the team has dropped. */
function listRosterPlayerIds(
  { rosters }: MflSeason,
  { teamWeeks, transactions }: SeasonActivity,
  teamId: string,
): string[] {
  const lastTeamWeek = maxBy(
    teamWeeks.filter(teamWeek => teamWeek.teamId === teamId),
    teamWeek => teamWeek.week,
  );
  const playerIds =
    rosters.find(roster => roster.id === teamId)?.player.map(player => player.id) ??
    lastTeamWeek?.lineup.map(entry => entry.playerId) ??
    [];
  // A player who was dropped before the season can return through the draft, which is not a transaction.
  const teamMoves = transactions
    .filter(({ week }) => week > 1)
    .flatMap(({ assets }) => assets)
    .filter(asset => asset.fromTeamId === teamId || asset.toTeamId === teamId);
  const hasLeft = (playerId: string): boolean =>
    teamMoves.findLast(move => move.kind === 'player' && move.playerId === playerId)?.fromTeamId === teamId;
  return playerIds.filter(playerId => !hasLeft(playerId));
}

/** `activity.transactions` are oldest first. */
export function mapTeams(season: MflSeason, activity: SeasonActivity): TeamData[] {
  const { franchises, divisions } = season.league;
  return franchises.franchise.map(({ id, name, icon, division: divisionId }) => {
    const standing = season.standings.find(candidate => candidate.id === id);
    return {
      id,
      name: name || `Team ${Number(id)}`,
      avatarUrl: getAvatarUrl(icon),
      // Guests get no owners, so the franchise id is the only identity that does not change with the credentials.
      owner: null,
      division: divisions?.division.find(division => division.id === divisionId)?.name ?? null,
      record: standing ? mapRecord(standing, activity) : null,
      finalRank: [activity.championTeamId, activity.runnerUpTeamId].indexOf(id) + 1 || null,
      playerIds: listRosterPlayerIds(season, activity, id),
    };
  });
}
