import { randomBytes } from 'node:crypto';
import type { Session, User } from '@rafters/contracts/auth';
import type { ServerDependencies } from '../../context';
import { ApiError } from '../../http/apiError';
import { hashSecret } from '../../secrets';
import { signAvatar } from '../account/avatars';
import { findSessionUser, insertSession } from './queries';

const TOKEN_BYTE_COUNT = 32;

function hashToken({ configuration }: ServerDependencies, token: string): string {
  return hashSecret(configuration.SECRET_KEY, 'session-token', token);
}

export async function createSession(dependencies: ServerDependencies, user: User): Promise<Session> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await insertSession(
    dependencies.pool,
    hashToken(dependencies, token),
    user.id,
    dependencies.clock.getNow(),
  );
  return { token, user: signAvatar(dependencies, user) };
}

/** Returns the session of a bearer or handshake `token`, or throws a 401. */
export async function authenticateToken(
  dependencies: ServerDependencies,
  token: unknown,
): Promise<{ user: User; sessionId: string }> {
  const row =
    typeof token === 'string'
      ? await findSessionUser(dependencies.pool, hashToken(dependencies, token))
      : null;
  if (!row) throw new ApiError(401, 'unauthorized', 'Please sign in again.');
  const { sessionId, ...user } = row;
  return { user, sessionId };
}
