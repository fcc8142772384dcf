import type { League } from '@rafters/contracts/leagues';
import type { LucideIcon } from 'lucide-react-native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ComponentType } from 'react';
import { RankingsTab } from '../Rankings/RankingsTab';

export type LeagueTabName = 'Rankings';

interface LeagueTab {
  name: LeagueTabName;
  icon: LucideIcon;
  Content: ComponentType<{ league: League }>;
  Badge?: ComponentType<{ league: League }>;
}

export const DEFAULT_TAB_NAME: LeagueTabName = 'Rankings';

export const LEAGUE_TABS: LeagueTab[] = [{ name: 'Rankings', icon: ListOrdered, Content: RankingsTab }];
