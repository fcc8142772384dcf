import type { Feature } from '../../feature';
import { registerRoutes } from './routes';
import { resumeSyncsJob, scheduleSyncsJob, SYNC_JOBS } from './syncJobs';

export const syncFeature: Feature = {
  registerRoutes,
  jobs: [...Object.values(SYNC_JOBS), scheduleSyncsJob, resumeSyncsJob],
};
