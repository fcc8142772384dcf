import type { Position } from '@rafters/contracts/football';
import type { PlayerRow, PlayerTable } from '@rafters/contracts/players';
import { toSearchKey } from '@rafters/contracts/text';
import { orderBy, partition } from 'es-toolkit';

export type RosterFilter = 'all' | 'rostered' | 'freeAgents' | 'ownTeam';

export interface PlayerFilters {
  position: Position | null;
  roster: RosterFilter;
  searchText: string;
}

export const NO_FILTERS: PlayerFilters = { position: null, roster: 'all', searchText: '' };

export type SortColumn = 'surnameKey' | 'value' | 'form' | 'por';

export interface SortOrder {
  column: SortColumn;
  direction: 'asc' | 'desc';
}

export interface ListedPlayer extends PlayerRow {
  /** Empty for a free agent. */
  teamNames: string[];
  isOnOwnTeam: boolean;
  searchKey: string;
  surnameKey: string;
}

const ROSTER_PREDICATES: Record<RosterFilter, (player: ListedPlayer) => boolean> = {
  all: () => true,
  rostered: player => player.teamNames.length > 0,
  freeAgents: player => player.teamNames.length === 0,
  ownTeam: player => player.isOnOwnTeam,
};

/** Derives once for each player what filtering and sorting compare. */
export function toListedPlayers(
  { players, teams }: PlayerTable,
  ownManagerId: string | null,
): ListedPlayer[] {
  return players.map(player => {
    const playerTeams = player.teamIndexes.flatMap(index => teams[index] ?? []);
    return {
      ...player,
      teamNames: playerTeams.map(team => team.name),
      isOnOwnTeam: playerTeams.some(team => team.managerId === ownManagerId),
      searchKey: toSearchKey(player.name),
      surnameKey: toSearchKey(player.name.slice(player.name.indexOf(' ') + 1)),
    };
  });
}

/** The words of `searchText` match in any order. */
export function filterPlayers(
  players: ListedPlayer[],
  { position, roster, searchText }: PlayerFilters,
): ListedPlayer[] {
  const searchKeys = searchText.split(/\s+/).map(toSearchKey);
  return players.filter(
    player =>
      (position === null || player.position === position) &&
      ROSTER_PREDICATES[roster](player) &&
      searchKeys.every(searchKey => player.searchKey.includes(searchKey)),
  );
}

/** Players without a figure in the column come last in both directions. */
export function sortPlayers(players: ListedPlayer[], { column, direction }: SortOrder): ListedPlayer[] {
  const [withFigure, withoutFigure] = partition(players, player => player[column] !== null);
  return [...orderBy(withFigure, [column], [direction]), ...withoutFigure];
}

/** Returns the order after a press on `column`: reversed if it is already sorted, and otherwise best first or A to Z. */
export function getNextSortOrder(order: SortOrder, column: SortColumn): SortOrder {
  if (column === order.column) return { column, direction: order.direction === 'asc' ? 'desc' : 'asc' };
  return { column, direction: column === 'surnameKey' ? 'asc' : 'desc' };
}
