import { randomBytes } from 'node:crypto';
import type { User } from '@rafters/contracts/auth';
import type { CodeExchange } from '@rafters/contracts/socialLogin';
import { addMinutes } from 'date-fns/addMinutes';
import type { Context } from '../../context';
import { ApiError } from '../../http/apiError';
import type { Job } from '../../jobs/jobQueue';
import { hashSecret } from '../../secrets';
import { deleteExpiredReturnCodes, deleteReturnCode, insertReturnCode } from './queries';

const CODE_BYTE_COUNT = 32;
const CODE_LIFETIME_MINUTES = 5;

function hashCode({ configuration }: Context, { code, verifier }: CodeExchange): string {
  return hashSecret(configuration.SECRET_KEY, 'social-return-code', `${code}:${verifier}`);
}

/** Returns a code that signs `userId` in once, and only together with `verifier`. */
export async function createReturnCode(context: Context, userId: string, verifier: string): Promise<string> {
  const code = randomBytes(CODE_BYTE_COUNT).toString('base64url');
  const expiresAt = addMinutes(context.clock.getNow(), CODE_LIFETIME_MINUTES);
  await insertReturnCode(context.pool, hashCode(context, { code, verifier }), userId, expiresAt);
  return code;
}

/** Uses up the code and returns its user, or throws a 400. */
export async function consumeReturnCode(context: Context, exchange: CodeExchange): Promise<User> {
  const user = await deleteReturnCode(context.pool, hashCode(context, exchange), context.clock.getNow());
  if (!user) throw new ApiError(400, 'sign_in_expired', 'That sign-in has expired.');
  return user;
}

export const deleteExpiredReturnCodesJob: Job = {
  name: 'delete-expired-social-return-codes',
  cron: '9 * * * *',
  run: ({ pool, clock }) => deleteExpiredReturnCodes(pool, clock.getNow()),
};
