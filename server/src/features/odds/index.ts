import type { Feature } from '../../feature';
import { recalculateOdds } from './recalculation';

export const oddsFeature: Feature = { recalculateLeague: recalculateOdds };
