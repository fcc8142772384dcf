import { PlayerCareerScreen } from './PlayerCareerScreen';

export const STATS_SCREENS = { PlayerCareer: PlayerCareerScreen };
