import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../Button/Touchable';
import { AppText } from '../Text/AppText';

interface SegmentedControlProps<Label> {
  labels: readonly Label[];
  value: Label;
  onChange: (label: Label) => void;
  className?: string;
}

export function SegmentedControl<Label extends string>({
  labels,
  value,
  onChange,
  className,
}: SegmentedControlProps<Label>): ReactElement {
  return (
    <View
      role="tablist"
      className={clsx('flex-row flex-wrap rounded-control border border-outline bg-card px-[3px]', className)}
    >
      {labels.map(label => {
        const isSelected = label === value;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isSelected}
            haptic="selection"
            onPress={() => onChange(label)}
            className="min-h-11 shrink grow py-[3px]"
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-[9px] px-1',
                isSelected ? 'bg-primary' : 'bg-transparent',
              )}
            >
              <AppText
                variant="control"
                color={isSelected ? 'onPrimary' : 'foregroundSecondary'}
                numberOfLines={1}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
