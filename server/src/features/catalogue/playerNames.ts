import { toSearchKey } from '@rafters/contracts/text';
import { compact } from 'es-toolkit';

const SUFFIXES = ['jr', 'sr', 'ii', 'iii', 'iv', 'v'];
const MIN_SHORT_FORM_LENGTH = 3;

/** Short forms that are not the start of the full first name, and nicknames that a platform uses in its place. */
// prettier-ignore
const FULL_FIRST_NAMES = new Map(Object.entries({
  andy: 'andrew', drew: 'andrew', bill: 'william', billy: 'william', bob: 'robert', bobby: 'robert', robbie: 'robert',
  robby: 'robert', danny: 'daniel', dave: 'david', gabe: 'gabriel', jake: 'jacob', jim: 'james', jimmy: 'james',
  joe: 'joseph', joey: 'joseph', kenny: 'kenneth', mike: 'michael', nate: 'nathan', nick: 'nicholas', steve: 'stephen',
  steven: 'stephen', tom: 'thomas', tommy: 'thomas', tony: 'anthony', zack: 'zachary',
  hollywood: 'marquise', bam: 'zonovan',
}));

/** A name without case, accents, punctuation and suffixes. */
export interface PlayerName {
  firstName: string;
  /** The words after the first name, also split at hyphens. */
  surnames: string[];
  fullName: string;
}

export function parsePlayerName(name: string): PlayerName {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  const firstName = toSearchKey(firstWord);
  const surnames = compact(otherWords.flatMap(word => word.split('-')).map(toSearchKey)).filter(
    word => !SUFFIXES.includes(word),
  );
  return { firstName, surnames, fullName: firstName + surnames.join('') };
}

/** Returns whether the first names are equal, or one is a short form of the other. */
export function haveRelatedFirstNames(name: PlayerName, otherName: PlayerName): boolean {
  const [shorter = '', longer = ''] = [name, otherName]
    .map(({ firstName }) => FULL_FIRST_NAMES.get(firstName) ?? firstName)
    .sort((first, second) => first.length - second.length);
  return shorter === longer || (shorter.length >= MIN_SHORT_FORM_LENGTH && longer.startsWith(shorter));
}

export function haveCommonSurname(name: PlayerName, otherName: PlayerName): boolean {
  return name.surnames.some(surname => otherName.surnames.includes(surname));
}

export function haveEqualSurnames(name: PlayerName, otherName: PlayerName): boolean {
  return name.surnames.join('') === otherName.surnames.join('');
}
