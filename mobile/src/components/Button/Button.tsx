import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ColorToken } from '../../theme/colors';
import { Spinner } from '../Feedback/Spinner';
import { AppText } from '../Text/AppText';
import { Icon } from '../Text/Icon';
import { Touchable } from './Touchable';

const APPEARANCES = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'border border-outlineEmphasis bg-primaryTint', color: 'foreground' },
  destructive: { className: 'bg-destructive', color: 'onPrimary' },
  plain: { className: 'bg-transparent', color: 'foreground' },
  disabled: { className: 'border border-outlineEmphasis bg-cardRaised', color: 'foregroundMuted' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof APPEARANCES, 'disabled'>;
  /** A small button fits in a row or a banner. */
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading,
  isDisabled,
}: ButtonProps): ReactElement {
  const { className, color } = APPEARANCES[isDisabled ? 'disabled' : variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      haptic="impact"
      hitSlop={isSmall ? 4 : 0}
      onPress={onPress}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full',
        isSmall ? 'min-h-9 px-3.5' : 'min-h-[52px] px-6',
        className,
      )}
    >
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && <Icon icon={icon} size={isSmall ? 16 : 18} color={color} />}
      <AppText
        variant={isSmall ? 'control' : 'bodyStrong'}
        color={color}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </AppText>
    </Touchable>
  );
}
