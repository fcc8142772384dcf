import type { z } from 'zod';
import type { ApiErrorDetail } from './http';

/** An event that the server emits. */
export interface ServerEvent<Payload> {
  name: string;
  /** Carries the type only; it is never set. */
  payloadType?: Payload;
}

/** An event that a league member emits. The server acknowledges it with `Result` or a `SocketRefusal`. */
export interface ClientEvent<Payload extends { leagueId: string }, Result> {
  name: string;
  schema: z.ZodType<Payload>;
  /** Carries the type only; it is never set. */
  resultType?: Result;
}

/** `status` is the HTTP status that the same refusal has over REST. */
export interface SocketRefusal {
  error: ApiErrorDetail & { status: number };
}

/** The message of the `connect_error` that an invalid token causes. */
export const HANDSHAKE_UNAUTHORIZED = 'unauthorized';
