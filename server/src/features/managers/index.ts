import type { Feature } from '../../feature';
import { performanceJob } from './performanceJob';
import { registerRoutes } from './routes';

export const managersFeature: Feature = {
  registerRoutes,
  jobs: [performanceJob],
  async recalculateLeague({ jobs }, { leagueId, changedSeasonIds }) {
    if (changedSeasonIds.length > 0)
      await jobs.sendJob(performanceJob, { leagueId, seasonIds: changedSeasonIds });
  },
};
