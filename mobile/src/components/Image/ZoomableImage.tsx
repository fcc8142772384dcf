import type { ReactElement } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useImageUri } from './useImageUri';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_AWAY_DISTANCE = 120;

/** Fills its parent. A pinch or a double tap zooms; a drag pans, or swipes the image away while it is not zoomed. */
export function ZoomableImage({ url, onSwipeAway }: { url: string; onSwipeAway: () => void }): ReactElement {
  const uri = useImageUri(url);
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function animateIntoBounds(targetScale: number): void {
    'worklet';
    const overflow = (targetScale - 1) / 2;
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(offsetX.get(), -width * overflow, width * overflow)));
    offsetY.set(withTiming(clamp(offsetY.get(), -height * overflow, height * overflow)));
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
    onDeactivate: () => {
      'worklet';
      animateIntoBounds(scale.get());
    },
  });
  const pan = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    },
    onDeactivate: ({ translationY }) => {
      'worklet';
      if (scale.get() === 1 && Math.abs(translationY) > SWIPE_AWAY_DISTANCE) scheduleOnRN(onSwipeAway);
      else animateIntoBounds(scale.get());
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      'worklet';
      animateIntoBounds(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const style = useAnimatedStyle(() => ({
    flex: 1,
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1">
        <Animated.View style={style}>
          <Image
            accessible
            aria-label="Full-screen photo"
            source={{ uri }}
            resizeMode="contain"
            className="flex-1"
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
