import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { CountBadge } from '../Feedback/CountBadge';
import { Icon } from '../Text/Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  badgeCount?: number;
}

export function IconButton({ icon, label, onPress, badgeCount = 0 }: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center rounded-control border border-outline bg-card"
    >
      <Icon icon={icon} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}
