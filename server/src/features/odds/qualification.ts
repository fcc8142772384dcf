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

function isAhead(team: FinalRecord, other: FinalRecord): boolean {
  return team.winRate === other.winRate ? team.pointsFor > other.pointsFor : team.winRate > other.winRate;
}

/** An insertion sort. It runs once for each simulation, where the built-in sort's comparator calls cost the most. */
function sortByStanding<Team extends FinalRecord>(teams: Team[]): Team[] {
  const standings: Team[] = [];
  for (const team of teams) {
    let index = standings.length;
    for (; index > 0; index -= 1) {
      const previous = standings[index - 1];
      if (!previous || !isAhead(team, previous)) break;
      standings[index] = previous;
    }
    standings[index] = team;
  }
  return standings;
}

/** Returns the division winners, then the best other teams by win rate and points for. */
export function selectQualifiers<Team extends FinalRecord>(
  teams: Team[],
  { playoffTeamCount, divisions }: QualificationRules,
): Team[] {
  const standings = sortByStanding(teams);
  const qualifiers = divisions
    .map(division => standings.find(team => team.division === division))
    .filter(team => team !== undefined);
  for (const team of standings) {
    if (qualifiers.length < playoffTeamCount && !qualifiers.includes(team)) qualifiers.push(team);
  }
  return qualifiers;
}
