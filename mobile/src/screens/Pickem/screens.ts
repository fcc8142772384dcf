import { ContestEditorScreen } from './ContestEditorScreen';
import { ContestsScreen } from './ContestsScreen';
import { SettleQuestionScreen } from './SettleQuestionScreen';

export const PICKEM_SCREENS = {
  Contests: ContestsScreen,
  ContestEditor: ContestEditorScreen,
  SettleQuestion: SettleQuestionScreen,
};
