import { z } from 'zod';
import { yearSchema } from './http';
import type { ServerEvent } from './socketEvents';
import { createTextSchema } from './text';

export const CONTEST_TYPES = ['weekly', 'survivor', 'season'] as const;
export type ContestType = (typeof CONTEST_TYPES)[number];

export const MATCHUP_SOURCES = ['league', 'nfl'] as const;
export type MatchupSource = (typeof MATCHUP_SOURCES)[number];

/** The questions that a sync settles. */
export const AUTOMATIC_KINDS = ['champion', 'most_points', 'last_place'] as const;
export type AutomaticKind = (typeof AUTOMATIC_KINDS)[number];

export const AUTOMATIC_PROMPTS: Record<AutomaticKind, string> = {
  champion: 'Who wins the championship?',
  most_points: 'Who scores the most points?',
  last_place: 'Who finishes last?',
};

export const MAX_CUSTOM_QUESTION_COUNT = 10;
export const MAX_OPTION_LENGTH = 40;
const MAX_OPTION_COUNT = 12;
const MAX_PROMPT_LENGTH = 120;

function hasNoDuplicates(values: string[]): boolean {
  return new Set(values.map(value => value.toLowerCase())).size === values.length;
}

const optionsSchema = z
  .array(z.string())
  .overwrite(lines => lines.filter(line => line.trim() !== ''))
  .pipe(z.array(createTextSchema('An answer', MAX_OPTION_LENGTH)))
  .refine(
    options => options.length !== 1 && options.length <= MAX_OPTION_COUNT,
    `Give 2 to ${MAX_OPTION_COUNT} answers, or none.`,
  )
  .refine(hasNoDuplicates, 'Two answers are the same.');

const customQuestionSchema = z.object({
  prompt: createTextSchema('A question', MAX_PROMPT_LENGTH),
  options: optionsSchema.default([]),
});

/** The default is the earliest season that is open. */
const contestYearSchema = yearSchema.optional();

export const contestRequestSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('weekly'),
    year: contestYearSchema,
    matchupSource: z.enum(MATCHUP_SOURCES).default('league'),
  }),
  z.object({ type: z.literal('survivor'), year: contestYearSchema }),
  z
    .object({
      type: z.literal('season'),
      year: contestYearSchema,
      automaticKinds: z.array(z.enum(AUTOMATIC_KINDS)).default([...AUTOMATIC_KINDS]),
      customQuestions: z
        .array(customQuestionSchema)
        .max(MAX_CUSTOM_QUESTION_COUNT, `You can add up to ${MAX_CUSTOM_QUESTION_COUNT} questions.`)
        .refine(
          questions => hasNoDuplicates(questions.map(question => question.prompt)),
          'Two questions are the same.',
        )
        .default([]),
    })
    .refine(contest => contest.automaticKinds.length + contest.customQuestions.length > 0, {
      path: ['automaticKinds'],
      error: 'Choose or add at least one question.',
    }),
]);
export type ContestInput = z.input<typeof contestRequestSchema>;
export type ContestRequest = z.output<typeof contestRequestSchema>;

export interface Contest {
  id: string;
  leagueId: string;
  year: number;
  type: ContestType;
  /** Null unless `type` is `weekly`. */
  matchupSource: MatchupSource | null;
  firstWeek: number;
}

export interface Question {
  questionId: string;
  kind: AutomaticKind | 'custom';
  prompt: string;
  /** Empty if the choices are the league's managers. */
  options: string[];
}

export interface ContestDetail extends Contest {
  questions: Question[];
  /** True once the contest can no longer be edited or deleted. */
  hasLockedPicks: boolean;
}

export interface ContestList {
  /** Newest season first. */
  items: Contest[];
  /** The seasons in which a contest of each type can still start, earliest first. */
  openYears: Record<ContestType, number[]>;
}

/** The commissioner started, edited or deleted a contest. */
export const CONTEST_UPDATE: ServerEvent<{ leagueId: string }> = { name: 'contest:update' };
