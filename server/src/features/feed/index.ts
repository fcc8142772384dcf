import type { Feature } from '../../feature';
import { postNewEvents } from './autoPosts';
import { registerRoutes } from './routes';

export const feedFeature: Feature = { registerRoutes, recalculateLeague: postNewEvents };
