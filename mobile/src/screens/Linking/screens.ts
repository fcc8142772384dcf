import { ChooseLeagueScreen } from './ChooseLeagueScreen';
import { ImportProgressScreen } from './ImportProgressScreen';
import { LinkLeagueScreen } from './LinkLeagueScreen';

export const LINKING_SCREENS = {
  LinkLeague: LinkLeagueScreen,
  ChooseLeague: ChooseLeagueScreen,
  ImportProgress: ImportProgressScreen,
};
