import { clamp } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useServices } from '../../services/servicesContext';
import { AppText } from '../Text/AppText';

const THUMB_SIZE = 26;
/** A drag becomes the slider's after this much horizontal movement, so that vertical scrolling still works. */
const ACTIVATION_DISTANCE = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  label: string;
  description: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Slider({
  label,
  description,
  value,
  minimum,
  maximum,
  step = 1,
  onChange,
}: SliderProps): ReactElement {
  const { haptics } = useServices();
  const [width, setWidth] = useState(0);
  const percentage = `${((value - minimum) / (maximum - minimum)) * 100}%` as const;

  function changeValue(exactValue: number): void {
    const newValue = clamp(Math.round(exactValue / step) * step, minimum, maximum);
    if (newValue === value) return;
    haptics.playEffect('selection');
    onChange(newValue);
  }

  function moveThumb({ x }: { x: number }): void {
    changeValue(minimum + ((x - THUMB_SIZE / 2) / (width - THUMB_SIZE)) * (maximum - minimum));
  }

  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: moveThumb,
    testID: label,
  });
  const tap = useTapGesture({ runOnJS: true, onActivate: moveThumb });
  const gesture = useCompetingGestures(pan, tap);

  return (
    <View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="row">{label}</AppText>
          <AppText variant="caption" color="foregroundSecondary">
            {description}
          </AppText>
        </View>
        <AppText variant="figureLarge">{value}</AppText>
      </View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={minimum}
          aria-valuemax={maximum}
          aria-valuenow={value}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={event =>
            changeValue(event.nativeEvent.actionName === 'increment' ? value + step : value - step)
          }
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          className="h-11 justify-center"
        >
          <View className="h-1.5 overflow-hidden rounded-full bg-outline">
            <View className="h-full bg-primary" style={{ width: percentage }} />
          </View>
          <View className="absolute left-0" style={{ right: THUMB_SIZE }}>
            <View
              className="rounded-full border-[5px] border-primary bg-onPrimary"
              style={{ left: percentage, width: THUMB_SIZE, height: THUMB_SIZE }}
            />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}
