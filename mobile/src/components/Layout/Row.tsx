import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { Touchable, type TouchableProps } from '../Button/Touchable';
import { AppText } from '../Text/AppText';

interface RowProps extends Pick<
  TouchableProps,
  'onPress' | 'haptic' | 'role' | 'aria-label' | 'aria-checked'
> {
  /** The viewer's own row, or the selected one. */
  isHighlighted?: boolean;
  children: ReactNode;
}

/** One line of a `ListCard`. */
export function Row({ isHighlighted, onPress, haptic, ...props }: RowProps): ReactElement {
  const className = clsx(
    'min-h-14 flex-row items-center gap-2.5 border-b px-3.5 py-2',
    isHighlighted ? 'border-outlineEmphasis bg-primaryTint' : 'border-outline bg-transparent',
  );
  return onPress ? (
    <Touchable className={className} onPress={onPress} haptic={haptic} {...props} />
  ) : (
    <View className={className} {...props} />
  );
}

/** The line of column labels at the top of a `ListCard`. `children` are the labels after `title`. */
export function HeaderRow({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View className="min-h-9 flex-row items-center gap-2.5 border-b border-outline px-3.5">
      <AppText role="heading" variant="label" color="foregroundMuted" numberOfLines={1} className="flex-1">
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** A right-aligned label in a `HeaderRow`. `className` gives the column's width. */
export function ColumnLabel({ className, children }: { className?: string; children: string }): ReactElement {
  return (
    <AppText variant="label" color="foregroundMuted" className={clsx('text-right', className)}>
      {children}
    </AppText>
  );
}

interface RowTextProps {
  title: string;
  subtitle?: ReactNode;
  subtitleColor?: ColorToken;
}

/** The title and subtitle that take up a row's free width. */
export function RowText({
  title,
  subtitle,
  subtitleColor = 'foregroundSecondary',
}: RowTextProps): ReactElement {
  return (
    <View className="flex-1">
      <AppText variant="row" numberOfLines={1}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color={subtitleColor} numberOfLines={1}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}
