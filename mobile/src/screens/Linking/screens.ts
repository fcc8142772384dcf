import { AddEarlierSeasonsScreen } from './AddEarlierSeasonsScreen';
import { ChooseEarlierLeagueScreen } from './ChooseEarlierLeagueScreen';
import { ChooseLeagueScreen } from './ChooseLeagueScreen';
import { EarlierSeasonsProgressScreen } from './EarlierSeasonsProgressScreen';
import { ImportProgressScreen } from './ImportProgressScreen';
import { LinkLeagueScreen } from './LinkLeagueScreen';
import { ReconnectScreen } from './ReconnectScreen';

export const LINKING_SCREENS = {
  LinkLeague: LinkLeagueScreen,
  ChooseLeague: ChooseLeagueScreen,
  ImportProgress: ImportProgressScreen,
  AddEarlierSeasons: AddEarlierSeasonsScreen,
  ChooseEarlierLeague: ChooseEarlierLeagueScreen,
  EarlierSeasonsProgress: EarlierSeasonsProgressScreen,
  Reconnect: ReconnectScreen,
};
