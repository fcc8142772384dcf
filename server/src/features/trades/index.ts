import type { Feature } from '../../feature';
import { valuesFeature } from '../values';
import { gradeLeagueTrades } from './grading';
import { registerRoutes } from './routes';

export const tradesFeature: Feature = {
  registerRoutes,
  recalculatesAfter: [valuesFeature],
  async recalculateLeague(context, { leagueId, changedSeasonIds }) {
    if (changedSeasonIds.length > 0) await gradeLeagueTrades(context, leagueId);
  },
};
