import { AllBannersScreen } from './AllBannersScreen';
import { MomentEditorScreen } from './Moments/MomentEditorScreen';
import { RecordScreen } from './Records/RecordScreen';
import { AllTimeTableScreen } from './Rivalries/AllTimeTableScreen';
import { RivalryScreen } from './Rivalries/RivalryScreen';
import { ChampionEditorScreen } from './Seasons/ChampionEditorScreen';
import { DraftBoardScreen } from './Seasons/DraftBoardScreen';
import { ManualSeasonEditorScreen } from './Seasons/ManualSeasonEditorScreen';
import { SeasonScreen } from './Seasons/SeasonScreen';

export const VAULT_SCREENS = {
  AllBanners: AllBannersScreen,
  VaultSeason: SeasonScreen,
  DraftBoard: DraftBoardScreen,
  ChampionEditor: ChampionEditorScreen,
  ManualSeasonEditor: ManualSeasonEditorScreen,
  VaultRecord: RecordScreen,
  MomentEditor: MomentEditorScreen,
  AllTimeTable: AllTimeTableScreen,
  Rivalry: RivalryScreen,
};
