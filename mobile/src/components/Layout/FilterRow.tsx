import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** A line of chips that stays above a screen's scrolling content. */
export function FilterRow({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className={clsx('flex-row flex-wrap items-center gap-x-2 px-4 pt-2', className)}>{children}</View>
  );
}
