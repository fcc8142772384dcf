import {
  AUTOMATIC_KINDS,
  CONTEST_TYPES,
  type ContestDetail,
  type ContestInput,
  type ContestList,
  type ContestRequest,
  type ContestType,
} from '@rafters/contracts/contests';
import type { Control } from 'react-hook-form';

export type ContestControl = Control<ContestInput, unknown, ContestRequest>;

/** Returns the open seasons in which the league has no contest of `type` yet. */
export function listAvailableYears({ items, openYears }: ContestList, type: ContestType): number[] {
  return openYears[type].filter(
    year => !items.some(contest => contest.type === type && contest.year === year),
  );
}

export function listAvailableTypes(contests: ContestList): ContestType[] {
  return CONTEST_TYPES.filter(type => listAvailableYears(contests, type).length > 0);
}

/** The values include every type's fields, so that switching the type loses nothing. */
export function getNewContestValues(contests: ContestList, type: ContestType): ContestInput {
  const values = {
    type,
    year: listAvailableYears(contests, type)[0],
    matchupSource: 'league' as const,
    automaticKinds: [...AUTOMATIC_KINDS],
    customQuestions: [],
  };
  return values;
}

export function getContestValues({ type, year, matchupSource, questions }: ContestDetail): ContestInput {
  if (type === 'weekly') return { type, year, matchupSource: matchupSource ?? undefined };
  if (type === 'survivor') return { type, year };
  return {
    type,
    year,
    automaticKinds: questions.flatMap(({ kind }) => (kind === 'custom' ? [] : kind)),
    customQuestions: questions
      .filter(({ kind }) => kind === 'custom')
      .map(({ prompt, options }) => ({ prompt, options })),
  };
}
