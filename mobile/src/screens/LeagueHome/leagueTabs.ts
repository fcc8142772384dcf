import type { League } from '@rafters/contracts/leagues';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ComponentType } from 'react';
import { ChatBadge } from '../Chat/ChatBadge';
import { ChatTab } from '../Chat/ChatTab';
import { FeedTab } from '../Feed/FeedTab';
import { PickemTab } from '../Pickem/PickemTab';
import { RankingsTab } from '../Rankings/RankingsTab';
import { StatsTab } from '../Stats/StatsTab';
import { TradesTab } from '../Trades/TradesTab';
import { VaultTab } from '../Vault/VaultTab';

export type LeagueTabName = 'Feed' | 'Stats' | 'Trades' | 'Rankings' | "Pick'em" | 'Vault' | 'Chat';

interface LeagueTab {
  name: LeagueTabName;
  icon: LucideIcon;
  Content: ComponentType<{ league: League }>;
  Badge?: ComponentType<{ league: League }>;
}

export const DEFAULT_TAB_NAME: LeagueTabName = 'Feed';

export const LEAGUE_TABS: LeagueTab[] = [
  { name: 'Feed', icon: Newspaper, Content: FeedTab },
  { name: 'Stats', icon: ChartNoAxesColumn, Content: StatsTab },
  { name: 'Trades', icon: ArrowLeftRight, Content: TradesTab },
  { name: 'Rankings', icon: ListOrdered, Content: RankingsTab },
  { name: "Pick'em", icon: Target, Content: PickemTab },
  { name: 'Vault', icon: Trophy, Content: VaultTab },
  { name: 'Chat', icon: MessageCircle, Content: ChatTab, Badge: ChatBadge },
];
