import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';

/** Scrolling up loads the next page by itself. The button is for a page that failed, and for screen readers. */
export function OlderMessagesStatus({
  isLoading,
  onLoad,
}: {
  isLoading: boolean;
  onLoad: () => void;
}): ReactElement {
  return (
    <View className="items-center pt-3">
      <Button
        size="small"
        variant="secondary"
        label="Load earlier messages"
        isLoading={isLoading}
        onPress={onLoad}
      />
    </View>
  );
}
