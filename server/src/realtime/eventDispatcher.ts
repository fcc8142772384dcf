import type { ClientEvent, SocketRefusal } from '@rafters/contracts/socketEvents';
import { isFunction } from 'es-toolkit';
import type { ServerDependencies } from '../context';
import { assertMember, getLeagueAccess, type LeagueAccess } from '../features/leagues/access';
import { requireFound } from '../http/apiError';
import { toApiError } from '../http/errorHandler';
import { parseInput } from '../http/input';

export type ClientEventHandler<Payload, Result> = (payload: Payload, access: LeagueAccess) => Promise<Result>;

interface EventDispatcher {
  handleEvent<Payload extends { leagueId: string }, Result>(
    event: ClientEvent<Payload, Result>,
    handler: ClientEventHandler<Payload, Result>,
  ): void;
  listHandledEventNames(): string[];
  /** Never rejects: a failure is sent to the acknowledgement callback among `eventArguments`. */
  dispatchEvent(userId: string, eventName: string, eventArguments: unknown[]): Promise<void>;
}

/** Gives socket events the validation, authorization and error format that routes have. */
export function createEventDispatcher({ pool, logger }: ServerDependencies): EventDispatcher {
  const handlersByEventName = new Map<string, (userId: string, input: unknown) => Promise<unknown>>();

  return {
    handleEvent(event, handler) {
      handlersByEventName.set(event.name, async (userId, input) => {
        const payload = parseInput(event.schema, input);
        const access = await getLeagueAccess(pool, payload.leagueId, userId);
        assertMember(access);
        return handler(payload, access);
      });
    },
    listHandledEventNames: () => [...handlersByEventName.keys()],
    async dispatchEvent(userId, eventName, eventArguments) {
      const acknowledge = eventArguments.find(isFunction);
      try {
        const handler = requireFound(handlersByEventName.get(eventName), 'event');
        const result = await handler(userId, eventArguments[0]);
        acknowledge?.(result);
      } catch (error) {
        const { status, code, message, retryAfterSeconds } = toApiError(error, logger);
        acknowledge?.({ error: { status, code, message, retryAfterSeconds } } satisfies SocketRefusal);
      }
    },
  };
}
