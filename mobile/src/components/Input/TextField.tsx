import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useColors, useScheme } from '../../theme/ThemeScope';
import { AppText, MAX_FONT_SCALE } from '../Text/AppText';
import { Icon } from '../Text/Icon';

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  /** Shows the label as the placeholder instead of above the field. */
  isLabelInline?: boolean;
  icon?: LucideIcon;
  hint?: string;
  errorMessage?: string;
}

export function TextField({
  label,
  isLabelInline,
  icon,
  hint,
  errorMessage,
  className,
  ...props
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const borderClass = isFocused ? 'border-primary' : 'border-outlineEmphasis';

  return (
    <View className="gap-1.5">
      {!isLabelInline && (
        <AppText variant="captionStrong" color="foregroundSecondary">
          {label}
        </AppText>
      )}
      <View
        className={clsx(
          'flex-row items-center gap-2.5 rounded-control border bg-card px-3.5',
          errorMessage ? 'border-negative' : borderClass,
        )}
      >
        {icon && <Icon icon={icon} color="foregroundMuted" />}
        <TextInput
          aria-label={label}
          placeholder={isLabelInline ? label : undefined}
          placeholderTextColor={colors.foregroundMuted}
          selectionColor={colors.primaryText}
          keyboardAppearance={useScheme()}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className={clsx('min-w-0 flex-1 py-3.5 font-regular text-[16px] text-foreground', className)}
          {...props}
        />
      </View>
      {errorMessage ? (
        <AppText role="alert" variant="caption" color="negative">
          {errorMessage}
        </AppText>
      ) : null}
      {hint && !errorMessage ? (
        <AppText variant="caption" color="foregroundMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
