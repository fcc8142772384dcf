import type { Feature } from '../../feature';
import { tradesFeature } from '../trades';
import { vaultFeature } from '../vault';
import { postNewEvents } from './autoPosts';
import { registerRoutes } from './routes';

export const feedFeature: Feature = {
  registerRoutes,
  recalculateLeague: postNewEvents,
  // The vault posts broken records, and a week's results belong above them.
  recalculatesAfter: [tradesFeature, vaultFeature],
};
