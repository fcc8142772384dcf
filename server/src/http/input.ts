import { idSchema } from '@rafters/contracts/http';
import { z } from 'zod';
import { ApiError, requireFound } from './apiError';

const describeIssueInEnglish = z.locales.en().localeError;

/** Names the field in the messages of rules that have no message of their own. */
const describeIssue: z.core.$ZodErrorMap = issue =>
  `${issue.path?.join('.') || 'request'}: ${String(describeIssueInEnglish(issue))}`;

/** Validates a body, query or socket payload, and throws a 400 with the first problem. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return result.data;
  throw new ApiError(400, 'invalid_input', result.error.issues[0]?.message ?? result.error.message);
}

/** Validates an id in a path. A malformed id is a 404, like an unknown one. */
export function parseId(value: unknown, subject: string): string {
  return requireFound(idSchema.safeParse(value).data, subject).toLowerCase();
}
