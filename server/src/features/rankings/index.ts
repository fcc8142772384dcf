import type { Feature } from '../../feature';
import { recalculateChangedRankings } from './recalculation';
import { registerRoutes } from './routes';

export const rankingsFeature: Feature = { registerRoutes, recalculateLeague: recalculateChangedRankings };
