import { compact, uniq } from 'es-toolkit';
import type { PlayoffRace } from './playoffRace';

export interface FinalRecord {
  division: string | null;
  winRate: number;
  pointsFor: number;
}

export interface QualificationRules {
  playoffTeamCount: number;
  /** The divisions whose winners qualify. */
  divisions: string[];
}

/** Division winners qualify only if every division can have a playoff spot. */
export function getQualificationRules({ teams, playoffTeamCount }: PlayoffRace): QualificationRules {
  const divisions = uniq(compact(teams.map(team => team.division)));
  return { playoffTeamCount, divisions: divisions.length <= playoffTeamCount ? divisions : [] };
}

/** Returns the division winners, then the best other teams by win rate and points for. */
export function selectQualifiers<Team extends FinalRecord>(
  teams: Team[],
  { playoffTeamCount, divisions }: QualificationRules,
): Team[] {
  const standings = teams.toSorted(
    (first, second) => second.winRate - first.winRate || second.pointsFor - first.pointsFor,
  );
  const divisionWinners = divisions.flatMap(
    division => standings.find(team => team.division === division) ?? [],
  );
  const otherTeams = standings.filter(team => !divisionWinners.includes(team));
  return divisionWinners.concat(otherTeams).slice(0, playoffTeamCount);
}
