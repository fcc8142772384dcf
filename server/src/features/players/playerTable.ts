import type { PlayerRow, PlayerTable } from '@rafters/contracts/players';
import { groupBy, orderBy, partition, union } from 'es-toolkit';
import type { Roster } from './queries';
import { listStartedPositions } from './replacement';
import type { ScoredSeason } from './scoredSeasons';
import type { SeasonStats } from './seasonStats';

/** Keeps the table small enough for the phone's cache in leagues that start defensive players. */
const FREE_AGENTS_PER_POSITION = 40;

export interface TableSources {
  season: ScoredSeason;
  isNewestSeason: boolean;
  /** By player id. */
  values: Map<string, { value: number }>;
}

/** Returns each position's best `rows` by value, and its best by POR. */
function selectBestRows(rows: PlayerRow[]): PlayerRow[] {
  return Object.values(groupBy(rows, row => String(row.position))).flatMap(positionRows =>
    union(
      orderBy(positionRows, ['value'], ['desc']).slice(0, FREE_AGENTS_PER_POSITION),
      orderBy(
        positionRows.filter(row => row.por !== null),
        ['por'],
        ['desc'],
      ).slice(0, FREE_AGENTS_PER_POSITION),
    ),
  );
}

export function buildPlayerTable(
  { season, isNewestSeason, values }: TableSources,
  stats: SeasonStats,
  rosters: Roster[],
): PlayerTable {
  const rosterEntries = groupBy(
    rosters.flatMap(({ playerIds }, teamIndex) => playerIds.map(playerId => ({ playerId, teamIndex }))),
    entry => entry.playerId,
  );
  const playerIds = new Set([...Object.keys(rosterEntries), ...season.points.keys()]);
  if (isNewestSeason) values.forEach((_value, playerId) => playerIds.add(playerId));

  const rows = [...playerIds].sort().flatMap((playerId): PlayerRow | [] => {
    const player = season.findPlayer(playerId);
    if (!player) return [];
    return {
      playerId,
      name: player.name,
      position: player.position,
      nflTeam: player.nflTeam,
      jerseyNumber: player.jerseyNumber,
      injuryStatus: isNewestSeason ? player.injuryStatus : null,
      teamIndexes: rosterEntries[playerId]?.map(entry => entry.teamIndex) ?? [],
      value: values.get(playerId)?.value ?? 0,
      ...stats.getPlayerStats(playerId),
    };
  });
  const [rosteredRows, freeAgentRows] = partition(rows, row => row.teamIndexes.length > 0);

  return {
    year: season.year,
    isNewestSeason,
    hasNflStats: season.hasNflStats,
    positions: listStartedPositions(season.rosterSlots),
    teams: rosters.map(roster => roster.team),
    replacements: stats.replacements,
    players: orderBy([...rosteredRows, ...selectBestRows(freeAgentRows)], ['value'], ['desc']),
  };
}
