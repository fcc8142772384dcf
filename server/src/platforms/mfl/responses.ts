import { compile } from 'html-to-text';
import { z } from 'zod';
import { platformNameSchema } from '../seasonData';

// Zod drops the fields that a schema does not name, which is how owners' contact details are discarded.

/** A list of one item arrives as that item, and an empty list is omitted. */
function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.preprocess(value => [value].flat(), z.array(itemSchema)).default([]);
}

const convertHtmlToText = compile({
  wordwrap: false,
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'a', format: 'inline' },
  ],
});

const nameSchema = z
  .string()
  .transform(html => convertHtmlToText(html).replace(/\s+/g, ' '))
  .pipe(platformNameSchema);
const textSchema = z.string().default('');
const wrappedTextSchema = z.object({ $t: textSchema }).transform(({ $t }) => $t);
/** Every value is a string. */
const numberSchema = z.coerce.number();
/** Null if it is absent or blank. */
const optionalNumberSchema = z.string().trim().min(1).pipe(z.coerce.number()).nullable().catch(null);

export const errorSchema = z.object({ error: z.union([z.string(), wrappedTextSchema]) });

const franchiseSchema = z.object({
  id: z.string(),
  name: nameSchema.default(''),
  division: z.string().optional(),
  icon: textSchema,
});

export const leagueSchema = z
  .object({
    league: z.object({
      name: nameSchema,
      lastRegularSeasonWeek: numberSchema,
      endWeek: numberSchema,
      keeperType: textSchema,
      maxKeepers: optionalNumberSchema,
      draftPlayerPool: textSchema,
      taxiSquad: optionalNumberSchema,
      bestLineup: textSchema,
      starters: z.object({
        count: textSchema,
        position: createListSchema(z.object({ name: z.string(), limit: z.string() })),
      }),
      divisions: z
        .object({ division: createListSchema(z.object({ id: z.string(), name: nameSchema })) })
        .optional(),
      franchises: z.object({ franchise: createListSchema(franchiseSchema) }),
      history: z.object({ league: createListSchema(z.object({ url: z.string() })) }).optional(),
    }),
  })
  .transform(body => body.league);

export const accountLeaguesSchema = z
  .object({
    leagues: z.object({ league: createListSchema(z.object({ league_id: z.string(), name: nameSchema })) }),
  })
  .transform(body => body.leagues.league);

export const completedWeekSchema = z
  .object({ mfl_status: z.object({ weeks: z.object({ CompletedWeek: numberSchema }) }) })
  .transform(body => body.mfl_status.weeks.CompletedWeek);

const ruleSchema = z.object({
  event: wrappedTextSchema,
  range: wrappedTextSchema,
  points: wrappedTextSchema,
});

export const rulesSchema = z
  .object({
    rules: z.object({
      positionRules: createListSchema(
        z.object({ positions: z.string(), rule: createListSchema(ruleSchema) }),
      ),
    }),
  })
  .transform(body => body.rules.positionRules);

const standingSchema = z.object({
  id: z.string(),
  h2hwlt: z.string().optional(),
  h2hw: optionalNumberSchema,
  h2hl: optionalNumberSchema,
  h2ht: optionalNumberSchema,
  pf: optionalNumberSchema,
  pa: optionalNumberSchema,
});

export const standingsSchema = z
  .object({ leagueStandings: z.object({ franchise: createListSchema(standingSchema) }) })
  .transform(body => body.leagueStandings.franchise);

const franchiseResultSchema = z.object({
  id: z.string(),
  isHome: textSchema,
  result: textSchema,
  score: optionalNumberSchema,
  player: createListSchema(z.object({ id: textSchema, status: textSchema, score: optionalNumberSchema })),
});

const weekSchema = z.object({
  week: numberSchema,
  matchup: createListSchema(z.object({ franchise: createListSchema(franchiseResultSchema) })),
  /** The teams without an opponent. */
  franchise: createListSchema(franchiseResultSchema),
});

export const weeklyResultsSchema = z
  .object({ allWeeklyResults: z.object({ weeklyResults: createListSchema(weekSchema) }) })
  .transform(body => body.allWeeklyResults.weeklyResults);

export const scheduleSchema = z
  .object({ schedule: z.object({ weeklySchedule: createListSchema(weekSchema) }) })
  .transform(body => body.schedule.weeklySchedule);

export const rostersSchema = z
  .object({
    rosters: z.object({
      franchise: createListSchema(
        z.object({ id: z.string(), player: createListSchema(z.object({ id: z.string() })) }),
      ),
    }),
  })
  .transform(body => body.rosters.franchise);

export const bracketListSchema = z
  .object({
    playoffBrackets: z.object({
      playoffBracket: createListSchema(z.object({ id: z.string(), name: textSchema })),
    }),
  })
  .transform(body => body.playoffBrackets.playoffBracket);

const bracketSideSchema = z.object({
  franchise_id: z.string().optional(),
  points: optionalNumberSchema,
  /** The other bracket that `winner_of_game` or `loser_of_game` refers to. */
  bracket: z.string().optional(),
  winner_of_game: z.string().optional(),
  loser_of_game: z.string().optional(),
});

export const bracketGamesSchema = z
  .object({
    playoffBracket: z.object({
      playoffRound: createListSchema(
        z.object({
          week: numberSchema,
          playoffGame: createListSchema(z.object({ home: bracketSideSchema, away: bracketSideSchema })),
        }),
      ),
    }),
  })
  .transform(body =>
    body.playoffBracket.playoffRound.flatMap(({ week, playoffGame }) =>
      playoffGame.map(game => ({ ...game, week })),
    ),
  );

const transactionSchema = z.object({
  type: z.string(),
  timestamp: numberSchema,
  franchise: textSchema,
  transaction: textSchema,
  added: textSchema,
  dropped: textSchema,
  franchise2: textSchema,
  franchise1_gave_up: textSchema,
  franchise2_gave_up: textSchema,
});

export const transactionsSchema = z
  .object({ transactions: z.object({ transaction: createListSchema(transactionSchema) }) })
  .transform(body => body.transactions.transaction);

const draftPickSchema = z.object({
  round: numberSchema,
  pick: numberSchema,
  franchise: textSchema,
  player: textSchema,
  comments: textSchema,
});

export const draftUnitsSchema = z
  .object({
    draftResults: z.object({
      draftUnit: createListSchema(
        z.object({ unit: z.string().default('LEAGUE'), draftPick: createListSchema(draftPickSchema) }),
      ),
    }),
  })
  .transform(body => body.draftResults.draftUnit);

const playerSchema = z.object({
  id: z.string(),
  /** "Last, First". */
  name: platformNameSchema,
  position: textSchema,
  team: textSchema,
  espn_id: textSchema,
  /** Epoch seconds. */
  birthdate: optionalNumberSchema,
});

export const playersSchema = z
  .object({ players: z.object({ player: createListSchema(playerSchema) }) })
  .transform(body => body.players.player);

export type MflLeague = z.infer<typeof leagueSchema>;
export type MflRule = z.infer<typeof ruleSchema>;
export type MflRuleGroup = z.infer<typeof rulesSchema>[number];
export type MflStanding = z.infer<typeof standingSchema>;
export type MflFranchiseResult = z.infer<typeof franchiseResultSchema>;
export type MflWeek = z.infer<typeof weekSchema>;
export type MflBracketSummary = z.infer<typeof bracketListSchema>[number];
export type MflBracketGame = z.infer<typeof bracketGamesSchema>[number];
export type MflTransaction = z.infer<typeof transactionSchema>;
export type MflDraftPick = z.infer<typeof draftPickSchema>;
export type MflDraftUnit = z.infer<typeof draftUnitsSchema>[number];
export type MflPlayer = z.infer<typeof playerSchema>;

export interface MflBracket extends MflBracketSummary {
  games: MflBracketGame[];
}

/** The responses for one season, except the players. */
export interface MflSeason {
  year: number;
  league: MflLeague;
  /** The last NFL week that is final. */
  completedWeek: number;
  hasStarted: boolean;
  rules: MflRuleGroup[];
  standings: MflStanding[];
  results: MflWeek[];
  /** `schedule` and `rosters` are empty for a past season. */
  schedule: MflWeek[];
  rosters: z.infer<typeof rostersSchema>;
  /** Only those that can lead to the title. */
  brackets: MflBracket[];
  transactions: MflTransaction[];
  draftUnits: MflDraftUnit[];
}
