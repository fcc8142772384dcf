import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import type { HapticEffect } from '../../services/deviceServices';
import { useServices } from '../../services/servicesContext';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress?: () => void;
  haptic?: HapticEffect;
}

/** The base of every control: a button role, a pressed state and an optional haptic effect. */
export function Touchable({ onPress, haptic, className, ...props }: TouchableProps): ReactElement {
  const { haptics } = useServices();

  function handlePress(): void {
    if (haptic) haptics.playEffect(haptic);
    onPress?.();
  }

  return (
    <Pressable
      role="button"
      className={clsx('active:opacity-70', className)}
      onPress={handlePress}
      {...props}
    />
  );
}
