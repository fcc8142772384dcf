import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Touchable } from '../Button/Touchable';
import { Icon } from '../Text/Icon';

interface InlineIconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** An icon button without a frame, for the header of a post or comment. */
export function InlineIconButton({ icon, label, onPress }: InlineIconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      haptic="selection"
      onPress={onPress}
      className="h-11 w-11 items-end justify-center"
    >
      <Icon icon={icon} size={18} color="foregroundMuted" />
    </Touchable>
  );
}
