import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope, useColors, useScheme } from '../../theme/ThemeScope';
import { Touchable } from '../Button/Touchable';
import { AppText } from '../Text/AppText';

const ANIMATION_DURATION_MS = 220;
const MIN_TOP_GAP = 32;

export interface SheetControl {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetControl {
  title: string;
  /** Called after the closing animation. iOS cannot present another sheet or a system dialog before then. */
  onHidden?: () => void;
  /** Stays visible below content that scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet. It closes on the backdrop, the handle and Android's back button, and scrolls if it is too tall. */
export function Sheet({ isOpen, onClose, onHidden, title, footer, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + 16;
  // react-native-modal replaces a duration of 0 with its default.
  const durationMs = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;

  return (
    <Modal
      isVisible={isOpen}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={() => onHidden?.()}
      backdropColor={useColors().backdrop}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      statusBarTranslucent
      style={{ margin: 0, justifyContent: 'flex-end' }}
    >
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" className="flex-1 justify-end">
        <View pointerEvents="none" style={{ height: insets.top + MIN_TOP_GAP }} />
        {/* A modal is outside the app's view tree, so the theme's variables are applied again. */}
        <ThemeScope
          scheme={useScheme()}
          className="shrink rounded-t-sheet border border-b-0 border-outlineEmphasis bg-cardRaised"
        >
          <Touchable
            aria-label="Close"
            onPress={onClose}
            hitSlop={8}
            className="h-7 items-center justify-center"
          >
            <View className="h-1 w-10 rounded-full bg-outlineEmphasis" />
          </Touchable>
          <AppText role="heading" variant="heading" className="px-5 pb-3 pt-1">
            {title}
          </AppText>
          <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            <View className="gap-3 px-5" style={{ paddingBottom: footer ? 0 : paddingBottom }}>
              {children}
            </View>
          </ScrollView>
          {footer ? (
            <View className="gap-2.5 px-5 pt-3" style={{ paddingBottom }}>
              {footer}
            </View>
          ) : null}
        </ThemeScope>
      </KeyboardAvoidingView>
    </Modal>
  );
}
