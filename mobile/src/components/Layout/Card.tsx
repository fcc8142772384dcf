import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SUMMARY_GRADIENTS } from '../../theme/colors';
import { ThemeScope } from '../../theme/ThemeScope';
import { GradientFill } from '../Artwork/GradientFill';

interface CardProps {
  className?: string;
  children: ReactNode;
}

export function Card({ className, children }: CardProps): ReactElement {
  return (
    <View className={clsx('gap-3 rounded-card border border-outline bg-card p-4', className)}>
      {children}
    </View>
  );
}

/** A card of `Row`s. */
export function ListCard({ className, children }: CardProps): ReactElement {
  return (
    <View className={clsx('overflow-hidden rounded-card border border-outline bg-card', className)}>
      {/* The negative margin hides the last row's divider under the card's border. */}
      <View className="-mb-px">{children}</View>
    </View>
  );
}

/** The gradient card that leads a screen. Its content uses the dark theme in both themes. */
export function SummaryCard({
  tone = 'violet',
  className,
  children,
}: CardProps & { tone?: keyof typeof SUMMARY_GRADIENTS }): ReactElement {
  return (
    <ThemeScope scheme="dark">
      <View
        className={clsx(
          'overflow-hidden rounded-card border bg-card',
          tone === 'gold' ? 'border-highlightOutline' : 'border-outlineEmphasis',
        )}
      >
        <GradientFill colors={SUMMARY_GRADIENTS[tone]} />
        <View className={clsx('gap-3 p-4', className)}>{children}</View>
      </View>
    </ThemeScope>
  );
}
