import { z } from 'zod';

export const SOCIAL_PROVIDERS = ['apple', 'google'] as const;
export type SocialProvider = (typeof SOCIAL_PROVIDERS)[number];

export const SOCIAL_PROVIDER_NAMES: Record<SocialProvider, string> = { apple: 'Apple', google: 'Google' };

/** The server sends the browser back to the app with one of these links. The single-use code follows `codePrefix`. */
export const RETURN_LINKS = {
  codePrefix: 'rafters://sign-in?code=',
  cancelled: 'rafters://sign-in?error=cancelled',
  failed: 'rafters://sign-in?error=failed',
};

export const authorizationRequestSchema = z.object({ provider: z.enum(SOCIAL_PROVIDERS) });
export type AuthorizationRequest = z.infer<typeof authorizationRequestSchema>;

export interface Authorization {
  authorizationUrl: string;
  /** Never passes through the browser, so only the app that began the flow can exchange the code. */
  verifier: string;
}

const secretSchema = z.string().min(1).max(100);

export const codeExchangeSchema = z.object({ code: secretSchema, verifier: secretSchema });
export type CodeExchange = z.infer<typeof codeExchangeSchema>;
