import type { MatchReason, SuggestedMerge, TeamSeason } from '@rafters/contracts/managerHistory';
import { toSearchKey } from '@rafters/contracts/text';
import { compact, groupBy, intersection, uniq } from 'es-toolkit';

/** A shorter name inside another one is likely to be a coincidence. */
const MIN_SIMILAR_NAME_LENGTH = 4;

type NamedTeam = Pick<TeamSeason, 'managerId' | 'year' | 'name' | 'ownerName'>;

interface Career {
  managerId: string;
  years: number[];
  ownerKeys: string[];
  teamKeys: string[];
}

function containsName(outerKeys: string[], innerKeys: string[]): boolean {
  return innerKeys.some(
    inner => inner.length >= MIN_SIMILAR_NAME_LENGTH && outerKeys.some(outer => outer.includes(inner)),
  );
}

/** Strongest evidence first. */
const MATCH_RULES: [MatchReason, (source: Career, target: Career) => boolean][] = [
  ['same_owner_name', (source, target) => intersection(source.ownerKeys, target.ownerKeys).length > 0],
  [
    'similar_owner_name',
    (source, target) =>
      containsName(source.ownerKeys, target.ownerKeys) || containsName(target.ownerKeys, source.ownerKeys),
  ],
  ['same_team_name', (source, target) => intersection(source.teamKeys, target.teamKeys).length > 0],
];

function listSearchKeys(names: string[]): string[] {
  return compact(uniq(names).map(toSearchKey));
}

function listCareers(teams: NamedTeam[]): Career[] {
  return Object.entries(groupBy(teams, team => team.managerId)).map(([managerId, ownTeams]) => ({
    managerId,
    years: ownTeams.map(team => team.year),
    ownerKeys: listSearchKeys(ownTeams.map(team => team.ownerName ?? '')),
    teamKeys: listSearchKeys(ownTeams.map(team => team.name)),
  }));
}

/** Pairs managers with ones who started after they stopped. An ambiguous match is left to the commissioner. */
export function suggestMerges(teams: NamedTeam[]): SuggestedMerge[] {
  const suggestions: SuggestedMerge[] = [];
  let careers = listCareers(teams);
  for (const [reason, isMatch] of MATCH_RULES) {
    const pairs = careers
      .flatMap(source => careers.map(target => ({ source, target })))
      .filter(
        ({ source, target }) =>
          Math.max(...source.years) < Math.min(...target.years) && isMatch(source, target),
      );
    const isInOnePair = (career: Career): boolean =>
      pairs.filter(({ source, target }) => source === career || target === career).length === 1;

    for (const { source, target } of pairs) {
      if (!isInOnePair(source) || !isInOnePair(target)) continue;
      suggestions.push({ sourceManagerId: source.managerId, targetManagerId: target.managerId, reason });
      careers = careers.filter(career => career !== source && career !== target);
    }
  }
  return suggestions;
}
