import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Modal, StatusBar, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope } from '../../theme/ThemeScope';
import { IconButton } from '../Button/IconButton';
import { ZoomableImage } from './ZoomableImage';

export function PhotoViewer({ url, onClose }: { url: string; onClose: () => void }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent animationType="fade" onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      {/* A modal is outside the app's view tree, so it needs its own gesture root and theme. */}
      <GestureHandlerRootView>
        <ThemeScope scheme="dark" className="flex-1 overflow-hidden bg-backdrop">
          <ZoomableImage url={url} onSwipeAway={onClose} />
          <View className="absolute right-4" style={{ top: insets.top + 8 }}>
            <IconButton icon={X} label="Close photo" onPress={onClose} />
          </View>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
