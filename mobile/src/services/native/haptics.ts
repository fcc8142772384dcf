import { trigger, type HapticFeedbackTypes } from 'react-native-haptic-feedback';
import type { HapticEffect, Haptics } from '../deviceServices';

const FEEDBACK_TYPES: Record<HapticEffect, keyof typeof HapticFeedbackTypes> = {
  selection: 'selection',
  impact: 'impactLight',
  removal: 'soft',
  success: 'notificationSuccess',
  error: 'notificationError',
};

export const nativeHaptics: Haptics = { playEffect: effect => trigger(FEEDBACK_TYPES[effect]) };
