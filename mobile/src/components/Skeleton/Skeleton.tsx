import { clsx } from 'clsx';
import { range } from 'es-toolkit';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { cancelAnimation, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { ListCard } from '../Layout/Card';
import { Row } from '../Layout/Row';

const PULSE_DURATION_MS = 800;
const NAME_WIDTH_CLASSES = ['w-3/4', 'w-1/2', 'w-2/3'];

/** Pulses its skeleton blocks together, and announces them as one busy region. Reanimated honours reduced motion. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View accessible aria-busy aria-label="Loading" style={{ opacity }}>
      <View className="gap-3">{children}</View>
    </Animated.View>
  );
}

/** `className` gives the size. */
export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={clsx('rounded-control bg-outline', className)} />;
}

function SkeletonIdentity({ index }: { index: number }): ReactElement {
  return (
    <>
      <SkeletonBlock className="h-9 w-9" />
      <View className="flex-1 gap-2">
        <SkeletonBlock className={clsx('h-3', NAME_WIDTH_CLASSES[index % NAME_WIDTH_CLASSES.length])} />
        <SkeletonBlock className="h-2.5 w-1/3" />
      </View>
      <SkeletonBlock className="h-3 w-12" />
    </>
  );
}

/** The shape of a table. */
export function SkeletonRows({ rowCount = 10 }: { rowCount?: number }): ReactElement {
  return (
    <ListCard>
      {range(rowCount).map(index => (
        <Row key={index}>
          <SkeletonIdentity index={index} />
        </Row>
      ))}
    </ListCard>
  );
}

/** The shape of a list of cards. */
export function SkeletonCards({ cardCount = 4 }: { cardCount?: number }): ReactElement[] {
  return range(cardCount).map(cardIndex => (
    <View key={cardIndex} className="gap-4 rounded-card border border-outline bg-card p-4">
      {range(2).map(rowIndex => (
        <View key={rowIndex} className="flex-row items-center gap-3">
          <SkeletonIdentity index={cardIndex + rowIndex} />
        </View>
      ))}
    </View>
  ));
}
