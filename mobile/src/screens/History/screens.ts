import { MatchManagersScreen } from './MatchManagersScreen';

export const HISTORY_SCREENS = { MatchManagers: MatchManagersScreen };
