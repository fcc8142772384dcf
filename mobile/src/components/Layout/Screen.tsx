import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glow } from '../Artwork/Glow';
import { OfflineBanner } from '../Feedback/OfflineBanner';

interface ScreenProps {
  header?: ReactNode;
  /** Stays above the keyboard and the home bar; usually the main button. */
  footer?: ReactNode;
  /** Drawn behind the content, edge to edge. */
  backdrop?: ReactNode;
  children: ReactNode;
}

const DEFAULT_BACKDROP = <Glow centerX={0.85} centerY={0} radiusX={0.9} radiusY={0.24} opacity={0.3} />;

/** The frame of every screen: background, safe areas, keyboard avoidance and the offline banner. */
export function Screen({ header, footer, backdrop = DEFAULT_BACKDROP, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      {backdrop}
      {/* The keyboard covers the home bar, so its inset is not added to the keyboard's height. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} className="flex-1">
        <View
          className="flex-1"
          style={{
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          }}
        >
          {header}
          <OfflineBanner />
          <View className="flex-1">{children}</View>
          {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** The layout of `Screen`'s footer, for a form that renders its own buttons after its scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-2.5 px-4 pb-3 pt-2">{children}</View>;
}
