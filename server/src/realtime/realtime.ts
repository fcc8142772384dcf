import type http from 'node:http';
import { HANDSHAKE_UNAUTHORIZED, type ClientEvent, type ServerEvent } from '@rafters/contracts/socketEvents';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import type { ServerDependencies } from '../context';
import { authenticateToken } from '../features/auth/sessions';
import { listMemberLeagueIds } from '../features/leagues/access';
import { toApiError } from '../http/errorHandler';
import { createAdapterPool } from './adapterPool';
import { createEventDispatcher, type ClientEventHandler } from './eventDispatcher';

const MAX_PAYLOAD_BYTES = 100_000;

type UserSocket = Socket<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  { userId: string; rooms: string[] }
>;

/** Sockets across all instances. A socket is in the room of each league that its user is a member of. */
export interface Realtime {
  emitToLeague<Payload>(
    leagueId: string,
    event: ServerEvent<Payload>,
    payload: Payload,
    excludedUserIds?: string[],
  ): void;
  emitToUser<Payload>(userId: string, event: ServerEvent<Payload>, payload: Payload): void;
  emitToUsers<Payload>(userIds: string[], event: ServerEvent<Payload>, payload: Payload): void;
  /** Calls `handler` with each valid `event` from a member of the payload's league, and acknowledges its result. */
  handleEvent<Payload extends { leagueId: string }, Result>(
    event: ClientEvent<Payload, Result>,
    handler: ClientEventHandler<Payload, Result>,
  ): void;
  listHandledEventNames(): string[];
  addUserToLeagueRoom(userId: string, leagueId: string): void;
  removeUserFromLeagueRoom(userId: string, leagueId: string): void;
  disconnectSession(sessionId: string): void;
  disconnectUser(userId: string): void;
  /** Closes the sockets and the HTTP server, after running requests have finished. */
  close(): Promise<void>;
}

const getLeagueRoom = (leagueId: string): string => `league:${leagueId}`;
const getUserRoom = (userId: string): string => `user:${userId}`;
const getSessionRoom = (sessionId: string): string => `session:${sessionId}`;

export function createRealtime(httpServer: http.Server, dependencies: ServerDependencies): Realtime {
  const { configuration, pool, logger } = dependencies;
  const dispatcher = createEventDispatcher(dependencies);
  // Long polling would need sticky sessions between instances.
  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PAYLOAD_BYTES,
  });
  // Phones fetch what they missed when they reconnect.
  const adapterPool = createAdapterPool(configuration.DATABASE_URL, logger, () =>
    io.local.disconnectSockets(true),
  );
  io.adapter(
    createAdapter(adapterPool, {
      errorHandler: error => logger.warn({ err: error }, 'Socket adapter error'),
    }),
  );

  io.use(async (socket: UserSocket, next) => {
    try {
      const { user, sessionId } = await authenticateToken(dependencies, socket.handshake.auth.token);
      const leagueIds = await listMemberLeagueIds(pool, user.id);
      socket.data = {
        userId: user.id,
        rooms: [getUserRoom(user.id), getSessionRoom(sessionId), ...leagueIds.map(getLeagueRoom)],
      };
      next();
    } catch (error) {
      const { status, code } = toApiError(error, logger);
      next(new Error(status === 401 ? HANDSHAKE_UNAUTHORIZED : code));
    }
  });

  io.on('connection', (socket: UserSocket) => {
    void socket.join(socket.data.rooms);
    socket.onAny((eventName, ...eventArguments) =>
      dispatcher.dispatchEvent(socket.data.userId, eventName, eventArguments),
    );
  });

  return {
    handleEvent: dispatcher.handleEvent,
    listHandledEventNames: dispatcher.listHandledEventNames,
    emitToLeague(leagueId, event, payload, excludedUserIds = []) {
      io.to(getLeagueRoom(leagueId)).except(excludedUserIds.map(getUserRoom)).emit(event.name, payload);
    },
    emitToUser(userId, event, payload) {
      io.to(getUserRoom(userId)).emit(event.name, payload);
    },
    emitToUsers(userIds, event, payload) {
      // Without a room, socket.io would send to everyone.
      if (userIds.length > 0) io.to(userIds.map(getUserRoom)).emit(event.name, payload);
    },
    addUserToLeagueRoom: (userId, leagueId) =>
      io.in(getUserRoom(userId)).socketsJoin(getLeagueRoom(leagueId)),
    removeUserFromLeagueRoom: (userId, leagueId) =>
      io.in(getUserRoom(userId)).socketsLeave(getLeagueRoom(leagueId)),
    disconnectSession: sessionId => io.in(getSessionRoom(sessionId)).disconnectSockets(true),
    disconnectUser: userId => io.in(getUserRoom(userId)).disconnectSockets(true),
    async close() {
      await io.close();
      await adapterPool.end();
    },
  };
}
