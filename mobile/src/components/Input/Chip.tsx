import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable, type TouchableProps } from '../Button/Touchable';
import { AppText } from '../Text/AppText';
import { Icon } from '../Text/Icon';

interface ChipProps extends Pick<TouchableProps, 'onPress' | 'aria-label'> {
  label: string;
  isSelected?: boolean;
  trailingIcon?: LucideIcon;
}

export function Chip({ label, isSelected = false, trailingIcon, ...props }: ChipProps): ReactElement {
  const color = isSelected ? 'onPrimary' : 'foregroundSecondary';
  return (
    <Touchable
      aria-selected={isSelected}
      haptic="selection"
      className="min-h-11 shrink justify-center"
      {...props}
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1 rounded-full border px-3',
          isSelected ? 'border-primary bg-primary' : 'border-outlineEmphasis bg-transparent',
        )}
      >
        <AppText variant="control" color={color} numberOfLines={1} className="shrink">
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}
