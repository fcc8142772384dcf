import type { Feature } from '../../feature';
import { registerRoutes } from './routes';

export const leagueExportFeature: Feature = { registerRoutes };
