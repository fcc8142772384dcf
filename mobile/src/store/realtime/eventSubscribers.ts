import type { AppThunk } from '../types';
import { subscribeToLeagueEvents } from './leagueEvents';

/** Each one applies a domain's socket events to the store. They subscribe once, when the app starts. */
export const EVENT_SUBSCRIBERS: (() => AppThunk)[] = [subscribeToLeagueEvents];
