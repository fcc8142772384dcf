import type { AppThunk } from '../types';
import { subscribeToChatEvents } from './chatEvents';
import { subscribeToFeedEvents } from './feedEvents';
import { subscribeToLeagueEvents } from './leagueEvents';
import { subscribeToNotificationEvents } from './notificationEvents';
import { subscribeToPickemEvents } from './pickemEvents';

/** Each one applies a domain's socket events to the store. They subscribe once, when the app starts. */
export const EVENT_SUBSCRIBERS: (() => AppThunk)[] = [
  subscribeToLeagueEvents,
  subscribeToFeedEvents,
  subscribeToChatEvents,
  subscribeToNotificationEvents,
  subscribeToPickemEvents,
];
