import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toastDismissed } from '../../store/slices/toastSlice';
import { Banner } from './Banner';

const VISIBLE_DURATION_MS = 4000;

/** Shows the toast of `toastShown` above all screens, beside the Back button and without blocking touches. */
export function ToastOverlay(): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dispatch(toastDismissed()), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  return (
    <View pointerEvents="none" className="absolute left-[68px] right-4" style={{ top: insets.top + 8 }}>
      {toast && (
        <Animated.View entering={FadeInUp} exiting={FadeOutUp}>
          <View className="rounded-control bg-card">
            <Banner tone={toast.tone} message={toast.message} />
          </View>
        </Animated.View>
      )}
    </View>
  );
}
