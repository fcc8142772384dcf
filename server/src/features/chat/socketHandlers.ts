import {
  CHAT_READ,
  CHAT_READ_REPORT,
  CHAT_SEND,
  CHAT_TYPING,
  CHAT_TYPING_REPORT,
} from '@rafters/contracts/chat';
import type { Context } from '../../context';
import { WRITE_LIMIT, type RateLimit } from '../../http/rateLimiter';
import { markChatNotificationRead } from './chatNotifications';
import { sendMessage } from './messages';
import { advanceReadSequence } from './readQueries';

/** A limit of its own, so that typing never delays a message. */
const TYPING_LIMIT: RateLimit = { ...WRITE_LIMIT, name: 'typing' };

export function registerSocketHandlers(context: Context): void {
  const { pool, realtime, rateLimiter } = context;

  realtime.handleEvent(CHAT_SEND, async (request, access) => {
    await rateLimiter.countAttempt(WRITE_LIMIT, access.userId);
    return sendMessage(context, access, request);
  });

  realtime.handleEvent(CHAT_TYPING_REPORT, async (_report, { leagueId, userId }) => {
    await rateLimiter.countAttempt(TYPING_LIMIT, userId);
    realtime.emitToLeague(leagueId, CHAT_TYPING, { leagueId, userId }, [userId]);
  });

  realtime.handleEvent(CHAT_READ_REPORT, async ({ sequence }, access) => {
    const receipt = await advanceReadSequence(pool, access, sequence);
    if (!receipt) return;
    realtime.emitToLeague(access.leagueId, CHAT_READ, receipt);
    await markChatNotificationRead(context, access);
  });
}
