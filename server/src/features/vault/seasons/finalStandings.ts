import { partition, sortBy } from 'es-toolkit';
import type { TeamSeason } from '../history';

/**
 * Orders a season's teams by finish. A team keeps the rank that its platform decided. The others fill the free ranks,
 * playoff teams first, by standing. `finalistIds` (champion, then runner-up) lead, because they may be overridden.
 */
export function orderByFinish(teamSeasons: TeamSeason[], finalistIds: (string | null)[]): TeamSeason[] {
  const [rankedTeams, unrankedTeams] = partition(teamSeasons, season => season.finalRank !== null);
  const orderedTeams = sortBy(unrankedTeams, [season => (season.isPlayoffTeam ? 0 : 1), 'standingRank']);
  for (const season of sortBy(rankedTeams, ['finalRank']))
    orderedTeams.splice(Number(season.finalRank) - 1, 0, season);

  const [finalists, otherTeams] = partition(orderedTeams, ({ team }) => finalistIds.includes(team.teamId));
  return [...sortBy(finalists, [({ team }) => finalistIds.indexOf(team.teamId)]), ...otherTeams];
}
