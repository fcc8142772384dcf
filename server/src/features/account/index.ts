import type { Feature } from '../../feature';
import { registerRoutes } from './routes';

export const accountFeature: Feature = { registerRoutes };
