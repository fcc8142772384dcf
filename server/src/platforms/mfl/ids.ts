import type { MflLeague } from './responses';

/** An empty slot or pick has the id "0000", "----" or "". */
export function isPlayerId(id: string): boolean {
  return /^\d+$/.test(id) && Number(id) > 0;
}

/** False for the commissioner ("0000"), a bye, the league average and a bracket's placeholder. */
export function isTeamId(league: MflLeague, id: string | undefined): id is string {
  return league.franchises.franchise.some(franchise => franchise.id === id);
}
