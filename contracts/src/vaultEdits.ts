import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { idSchema } from './http';
import { imageUrlSchema } from './images';
import { RECORD_DEFINITIONS, type RecordKey } from './records';
import { createOptionalTextSchema, createTextSchema } from './text';

export const VAULT_TITLE_MAX_LENGTH = 80;
export const MOMENT_BODY_MAX_LENGTH = 2000;
const HOLDER_NAME_MAX_LENGTH = 100;
const MAX_RECORD_VALUE = 99_999;
const EARLIEST_YEAR = 1960;

const YEAR_MESSAGE = 'Enter a year like 2012.';
const VALUE_MESSAGE = 'Enter a number like 187.4.';

/** Reads "1,850.5", "1 850.5" and "187,4". Returns NaN for anything but a decimal number. */
function parseTypedNumber(text: string): number {
  const digits = text
    .trim()
    .replace(/,(\d{1,2})$/, '.$1')
    .replace(/[,\s]/g, '');
  return /^(\d+\.?\d*|\.\d+)$/.test(digits) ? Number(digits) : NaN;
}

/** A number, or the text of a number field. */
const typedNumberSchema = z.union([z.number(), z.string().transform(parseTypedNumber)]);

const calendarYearSchema = z.int(YEAR_MESSAGE).min(EARLIEST_YEAR, YEAR_MESSAGE).max(2200, YEAR_MESSAGE);

export const momentSchema = z.object({
  title: createTextSchema('The title', VAULT_TITLE_MAX_LENGTH),
  body: createTextSchema('The story', MOMENT_BODY_MAX_LENGTH),
  year: calendarYearSchema,
  /** Null for the offseason. */
  week: z.int().min(1).max(22).nullable().default(null),
  imageUrl: imageUrlSchema.nullish(),
});
export type MomentInput = z.infer<typeof momentSchema>;

export const tradePinSchema = z.object({
  title: createOptionalTextSchema('The title', VAULT_TITLE_MAX_LENGTH).default(''),
});
export type TradePin = z.infer<typeof tradePinSchema>;

const SAME_FINALIST_MESSAGE = "The champion can't also be the runner-up.";

export const championOverrideSchema = z
  .object({ championTeamId: idSchema, runnerUpTeamId: idSchema.nullable() })
  .refine(
    ({ championTeamId, runnerUpTeamId }) => championTeamId.toLowerCase() !== runnerUpTeamId?.toLowerCase(),
    SAME_FINALIST_MESSAGE,
  );
export type ChampionOverride = z.infer<typeof championOverrideSchema>;

/** The records that can be stated without a season's games. */
export const MANUAL_RECORD_KEYS = [
  'highestWeek',
  'lowestWeek',
  'biggestBlowout',
  'closestWin',
  'mostPointsInLoss',
  'fewestPointsInWin',
  'mostSeasonPoints',
  'highestSeasonAverage',
  'longestWinStreak',
  'longestLosingStreak',
] as const satisfies RecordKey[];
export type ManualRecordKey = (typeof MANUAL_RECORD_KEYS)[number];

const holderSchema = z.object({
  managerId: idSchema.toLowerCase().nullable(),
  name: createTextSchema('The name', HOLDER_NAME_MAX_LENGTH),
});
export type HolderInput = z.infer<typeof holderSchema>;

/** Identifies a manager by id, and anyone else by name in any letter case. */
export function getHolderKey({ managerId, name }: HolderInput): string {
  return managerId ?? `name:${name.toLowerCase()}`;
}

const manualRecordSchema = z
  .object({
    recordKey: z.enum(MANUAL_RECORD_KEYS),
    holder: holderSchema,
    value: typedNumberSchema.pipe(
      z.number(VALUE_MESSAGE).min(0.01, 'Enter a number above 0.').max(MAX_RECORD_VALUE, VALUE_MESSAGE),
    ),
  })
  .refine(
    ({ recordKey, value }) => RECORD_DEFINITIONS[recordKey].unit !== 'count' || Number.isInteger(value),
    {
      path: ['value'],
      message: 'Enter a whole number of games.',
    },
  );

export const manualSeasonSchema = z
  .object({
    year: typedNumberSchema.pipe(calendarYearSchema),
    champion: holderSchema,
    runnerUp: holderSchema,
    records: z
      .array(manualRecordSchema)
      .refine(
        records => uniqBy(records, record => record.recordKey).length === records.length,
        'A season can have each record only once.',
      )
      .default([]),
  })
  .refine(({ champion, runnerUp }) => !champion.name || getHolderKey(champion) !== getHolderKey(runnerUp), {
    path: ['runnerUp', 'name'],
    message: SAME_FINALIST_MESSAGE,
  });
export type ManualSeasonFields = z.input<typeof manualSeasonSchema>;
export type ManualSeasonInput = z.output<typeof manualSeasonSchema>;
