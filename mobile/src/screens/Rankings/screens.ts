import { MatchupScreen } from './MatchupScreen';
import { MetricWeightsScreen } from './MetricWeightsScreen';

export const RANKINGS_SCREENS = { Matchup: MatchupScreen, MetricWeights: MetricWeightsScreen };
