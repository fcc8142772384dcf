import type { Feature } from '../../feature';
import { registerRoutes } from './routes';

/** A season's stats include its values, so `valuesFeature` recalculates both. */
export const playersFeature: Feature = { registerRoutes };
