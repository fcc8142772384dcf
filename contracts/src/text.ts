import { z } from 'zod';

/** Counts Unicode code points, as PostgreSQL's `char_length` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Accepts trimmed text of at most `maxLength` characters, including the empty string. `label` starts the error messages. */
export function createOptionalTextSchema(label: string, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(isStorableText, `${label} has a character that can't be saved.`)
    .refine(
      text => countCharacters(text) <= maxLength,
      `${label} can be up to ${maxLength.toLocaleString('en-US')} characters.`,
    );
}

/** Like `createOptionalTextSchema`, but refuses blank text. */
export function createTextSchema(label: string, maxLength: number): z.ZodString {
  return createOptionalTextSchema(label, maxLength).min(1, `${label} can't be blank.`);
}

/** PostgreSQL cannot store NUL, and UTF-8 cannot encode an unpaired surrogate. */
function isStorableText(text: string): boolean {
  return Array.from(text).every(character => character !== '\0' && !/^[\uD800-\uDFFF]$/.test(character));
}

/** Removes the spaces, hyphens and dashes that people type or paste into a code. */
export function normalizeCode(code: string): string {
  return code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

/** Returns `text` without case, accents, spaces and punctuation, for comparing names. */
export function toSearchKey(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}
