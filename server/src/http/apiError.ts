/** A refusal that the client receives as `{ error: { code, message } }`. `message` is shown to the user. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

/** `subject` completes "We couldn't find that ...". */
export function createNotFoundError(subject: string): ApiError {
  return new ApiError(404, 'not_found', `We couldn't find that ${subject}.`);
}

/** Returns `value`, or throws a 404 if it is missing. */
export function requireFound<Value>(value: Value | null | undefined, subject: string): Value {
  if (value === null || value === undefined) throw createNotFoundError(subject);
  return value;
}

/** A 429 whose message is `reason` followed by the time left. */
export function createRetryLaterError(code: string, reason: string, retryAfterMs: number): ApiError {
  const seconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
  const timeLeft = seconds < 60 ? `${seconds} s` : `${Math.ceil(seconds / 60)} min`;
  return new ApiError(429, code, `${reason} Try again in ${timeLeft}.`, seconds);
}
