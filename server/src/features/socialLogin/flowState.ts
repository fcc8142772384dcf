import { randomUUID } from 'node:crypto';
import type { SocialProvider } from '@rafters/contracts/socialLogin';
import { addMinutes } from 'date-fns/addMinutes';
import { jwtVerify, SignJWT } from 'jose';
import type { Context } from '../../context';
import { hashSecret } from '../../secrets';

const STATE_LIFETIME_MINUTES = 15;

/** The secrets of one sign-in. They derive from its signed `state`, so an anonymous request stores nothing. */
export interface FlowSecrets {
  state: string;
  nonce: string;
  pkceVerifier: string;
  appVerifier: string;
}

function getSigningKey({ configuration }: Context, provider: SocialProvider): Buffer {
  return Buffer.from(hashSecret(configuration.SECRET_KEY, 'social-state', provider), 'base64url');
}

function deriveSecrets({ configuration: { SECRET_KEY } }: Context, state: string): FlowSecrets {
  return {
    state,
    nonce: hashSecret(SECRET_KEY, 'social-nonce', state),
    pkceVerifier: hashSecret(SECRET_KEY, 'social-pkce-verifier', state),
    appVerifier: hashSecret(SECRET_KEY, 'social-app-verifier', state),
  };
}

export async function createFlowSecrets(context: Context, provider: SocialProvider): Promise<FlowSecrets> {
  const state = await new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setJti(randomUUID())
    .setExpirationTime(addMinutes(context.clock.getNow(), STATE_LIFETIME_MINUTES))
    .sign(getSigningKey(context, provider));
  return deriveSecrets(context, state);
}

/** Rejects unless this server issued `state` for `provider` and it has not expired. */
export async function restoreFlowSecrets(
  context: Context,
  provider: SocialProvider,
  state: string,
): Promise<FlowSecrets> {
  await jwtVerify(state, getSigningKey(context, provider), { currentDate: context.clock.getNow() });
  return deriveSecrets(context, state);
}
