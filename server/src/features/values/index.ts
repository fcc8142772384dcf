import type { Feature } from '../../feature';
import { prepareLeagueValues, refreshLeagueValuesJob, weeklyValuesJob } from './jobs';

export const valuesFeature: Feature = {
  jobs: [refreshLeagueValuesJob, weeklyValuesJob],
  recalculateLeague: prepareLeagueValues,
};
