import { uniq } from 'es-toolkit';
import type { SeasonData } from './seasonData';

/** Returns the platform's id of every player that `season` refers to. */
export function listExternalPlayerIds(
  season: Pick<SeasonData, 'teams' | 'teamWeeks' | 'transactions' | 'draftPicks'>,
): string[] {
  return uniq([
    ...season.teams.flatMap(team => team.playerIds),
    ...season.teamWeeks.flatMap(teamWeek => teamWeek.lineup.map(entry => entry.playerId)),
    ...season.transactions.flatMap(({ assets }) =>
      assets.flatMap(asset => (asset.kind === 'player' ? asset.playerId : [])),
    ),
    ...season.draftPicks.map(pick => pick.playerId),
  ]);
}
