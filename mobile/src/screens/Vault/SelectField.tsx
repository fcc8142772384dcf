import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/Button/Touchable';
import { OptionSheet, type SelectOption } from '../../components/Sheet/OptionSheet';
import { AppText } from '../../components/Text/AppText';
import { Icon } from '../../components/Text/Icon';

interface SelectFieldProps<Value> {
  label: string;
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  errorMessage?: string;
}

/** A form field that shows the chosen option and opens a sheet with all of them. */
export function SelectField<Value>({
  label,
  errorMessage,
  ...sheetProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const chosenOption = sheetProps.options.find(option => option.value === sheetProps.value);
  const text = chosenOption?.label ?? 'Choose';

  return (
    <View className="gap-1.5">
      <AppText variant="captionStrong" color="foregroundSecondary">
        {label}
      </AppText>
      <Touchable
        aria-label={`${label}: ${text}`}
        haptic="selection"
        onPress={() => setIsOpen(true)}
        className={clsx(
          'min-h-[52px] flex-row items-center gap-2.5 rounded-control border bg-card px-3.5',
          errorMessage ? 'border-negative' : 'border-outlineEmphasis',
        )}
      >
        {chosenOption?.leading}
        <AppText color={chosenOption ? 'foreground' : 'foregroundMuted'} numberOfLines={1} className="flex-1">
          {text}
        </AppText>
        <Icon icon={ChevronDown} size={18} color="foregroundMuted" />
      </Touchable>
      {errorMessage ? (
        <AppText role="alert" variant="caption" color="negative">
          {errorMessage}
        </AppText>
      ) : null}
      <OptionSheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} {...sheetProps} />
    </View>
  );
}
