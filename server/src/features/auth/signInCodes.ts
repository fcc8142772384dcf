import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@rafters/contracts/auth';
import { addMinutes } from 'date-fns/addMinutes';
import type { Context } from '../../context';
import { ApiError } from '../../http/apiError';
import type { RateLimit } from '../../http/rateLimiter';
import type { Job } from '../../jobs/jobQueue';
import { hashSecret } from '../../secrets';
import { countCodeAttempt, deleteExpiredCodes, deleteMatchingCode, upsertCode } from './queries';

const MAX_ATTEMPT_COUNT = 5;

const CODE_REQUEST_LIMIT: RateLimit = {
  name: 'sign-in-code',
  maxCount: 5,
  windowSeconds: 3600,
  reason: "We've sent several codes to this address.",
};

function hashCode({ configuration }: Context, email: string, code: string): string {
  return hashSecret(configuration.SECRET_KEY, 'sign-in-code', `${email}:${code}`);
}

/** E-mails a new code, which replaces any earlier code for `email`. */
export async function sendSignInCode(context: Context, email: string): Promise<void> {
  const { configuration, pool, clock, mailer, logger, rateLimiter } = context;
  const emailHash = hashSecret(configuration.SECRET_KEY, 'rate-limit', email);
  await rateLimiter.countAttempt(CODE_REQUEST_LIMIT, emailHash);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await upsertCode(
    pool,
    email,
    hashCode(context, email, code),
    addMinutes(clock.getNow(), SIGN_IN_CODE_LIFETIME_MINUTES),
  );
  try {
    await mailer.sendMail({
      to: email,
      subject: `${code} is your Rafters code`,
      text:
        `Enter ${code} in Rafters to sign in. The code works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.\n\n` +
        "If you didn't ask for it, you can ignore this e-mail.",
    });
  } catch (error) {
    // The SMTP response can contain the address, so only the error code is logged.
    logger.error({ smtpErrorCode: (error as NodeJS.ErrnoException).code }, 'Sending a sign-in code failed');
    await deleteMatchingCode(pool, email, hashCode(context, email, code));
    throw new ApiError(502, 'mail_failed', "We couldn't send the e-mail. Check the address and try again.");
  }
}

/** Uses up the code of `email`, or throws a 400 if `code` is wrong, expired or out of attempts. */
export async function consumeSignInCode(context: Context, email: string, code: string): Promise<void> {
  const attemptCount = await countCodeAttempt(context.pool, email, context.clock.getNow());
  if (attemptCount === null)
    throw new ApiError(400, 'code_expired', 'That code has expired. Ask for a new one.');
  if (attemptCount > MAX_ATTEMPT_COUNT) {
    throw new ApiError(400, 'code_attempts_exceeded', 'Too many tries. Ask for a new code.');
  }
  const isMatch = await deleteMatchingCode(context.pool, email, hashCode(context, email, code));
  if (!isMatch) throw new ApiError(400, 'code_incorrect', "That code isn't right. Check it and try again.");
}

export const deleteExpiredCodesJob: Job = {
  name: 'delete-expired-sign-in-codes',
  cron: '7 * * * *',
  run: ({ pool, clock }) => deleteExpiredCodes(pool, clock.getNow()),
};
