import type { Feature } from '../feature';
import { authFeature } from './auth';
import { leaguesFeature } from './leagues';
import { linkingFeature } from './linking';
import { matchupsFeature } from './matchups';
import { rankingsFeature } from './rankings';
import { stintsFeature } from './stints';
import { syncFeature } from './sync';

/** A feature's `recalculateLeague` may read what the features before it have stored. */
export const FEATURES: Feature[] = [
  authFeature,
  leaguesFeature,
  linkingFeature,
  syncFeature,
  matchupsFeature,
  stintsFeature,
  rankingsFeature,
];
