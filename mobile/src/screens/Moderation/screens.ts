import { ReportsScreen } from './ReportsScreen';
import { BlockedMembersScreen } from './BlockedMembersScreen';

export const MODERATION_SCREENS = { Reports: ReportsScreen, BlockedMembers: BlockedMembersScreen };
