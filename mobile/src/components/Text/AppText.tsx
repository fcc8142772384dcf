import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { useColors } from '../../theme/ThemeScope';

const VARIANT_CLASSES = {
  title: 'font-bold text-[24px] leading-[30px]',
  heading: 'font-bold text-[19px] leading-[24px]',
  body: 'font-regular text-[15px] leading-[21px]',
  bodyStrong: 'font-bold text-[15px] leading-[21px]',
  row: 'font-semibold text-[14px] leading-[19px]',
  control: 'font-semibold text-[13px] leading-[18px]',
  caption: 'font-regular text-[12px] leading-[17px]',
  captionStrong: 'font-semibold text-[12px] leading-[17px]',
  small: 'font-semibold text-[11px] leading-[14px]',
  label: 'font-bold text-[11px] uppercase leading-[14px] tracking-[0.8px]',
  figureSmall: 'font-figure text-[18px] leading-[22px]',
  figure: 'font-figure text-[21px] leading-[25px]',
  figureLarge: 'font-figure text-[30px] leading-[36px]',
  figureHuge: 'font-figure text-[40px] leading-[48px]',
  wordmark: 'font-figure text-[56px] leading-[64px] tracking-[3px]',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

/** Tables and controls hold up to this much system text enlargement. */
export const MAX_FONT_SCALE = 1.3;

/** Body text has no limit. Titles and figures are large already, and would take the room that names need. */
function getMaxFontScale(variant: TextVariant): number | undefined {
  if (variant === 'body') return undefined;
  return /^(title|figure|wordmark)/.test(variant) ? 1 : MAX_FONT_SCALE;
}

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

/** All text in the app. `variant` sets the font and size, `color` the colour, and `className` only the layout. */
export function AppText({
  variant = 'body',
  color = 'foreground',
  className,
  style,
  ...props
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      className={clsx(VARIANT_CLASSES[variant], className)}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  );
}
