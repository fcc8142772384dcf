import { z } from 'zod';
import { createTextSchema, normalizeCode } from './text';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const DISPLAY_NAME_MAX_LENGTH = 40;

const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email(INVALID_EMAIL_MESSAGE).max(254, INVALID_EMAIL_MESSAGE));

export const codeRequestSchema = z.object({ email: emailSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite(normalizeCode)
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `The code has ${SIGN_IN_CODE_LENGTH} digits.`),
});
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const profileSchema = z.object({
  displayName: createTextSchema('Your name', DISPLAY_NAME_MAX_LENGTH),
});
export type Profile = z.infer<typeof profileSchema>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  /** Null until the user has chosen a name. */
  displayName: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export interface Session {
  token: string;
  user: User;
}
