import type { PushCategory } from '@rafters/contracts/notifications';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Target from 'lucide-react-native/icons/target';

export const CATEGORY_APPEARANCES: Record<PushCategory, { label: string; icon: LucideIcon }> = {
  trades: { label: 'Trades', icon: ArrowLeftRight },
  picksReminder: { label: 'Pick reminders', icon: Target },
  chat: { label: 'Chat', icon: MessageCircle },
  feed: { label: 'Feed', icon: Newspaper },
};
