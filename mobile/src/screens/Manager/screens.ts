import { ManagerScreen } from './ManagerScreen';

export const MANAGER_SCREENS = { Manager: ManagerScreen };
