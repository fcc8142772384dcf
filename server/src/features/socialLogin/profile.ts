import { emailSchema, profileSchema } from '@rafters/contracts/auth';
import { attempt } from 'es-toolkit';
import type { IDToken } from 'openid-client';
import { z } from 'zod';

const appleUserSchema = z.object({
  name: z.object({ firstName: z.string().default(''), lastName: z.string().default('') }),
});

export interface SocialProfile {
  subject: string;
  verifiedEmail: string | null;
  displayName: string | null;
}

function parseAppleName(userJson: string): string | null {
  const [, user] = attempt(() => appleUserSchema.parse(JSON.parse(userJson)));
  return user && `${user.name.firstName} ${user.name.lastName}`;
}

/** `userJson` is the callback's `user` field, in which Apple sends the name at the first authorization only. */
export function parseProfile(claims: IDToken, userJson: string | null): SocialProfile {
  // Apple sends this claim as either a boolean or a string.
  const isEmailVerified = claims.email_verified === true || claims.email_verified === 'true';
  const name = userJson === null ? claims.name : parseAppleName(userJson);
  return {
    subject: claims.sub,
    verifiedEmail: isEmailVerified ? (emailSchema.safeParse(claims.email).data ?? null) : null,
    displayName: profileSchema.shape.displayName.safeParse(name).data ?? null,
  };
}
