import MessageCircle from 'lucide-react-native/icons/message-circle';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../components/Feedback/EmptyState';

/** It scrolls, so that it fits above the keyboard and a tap dismisses the keyboard. */
export function EmptyChat({ isLoaded }: { isLoaded: boolean }): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow">
      {isLoaded ? (
        <EmptyState
          icon={MessageCircle}
          title="Nobody has said a word"
          message="Send the first message. The whole league will see it."
        />
      ) : (
        <EmptyState
          icon={WifiOff}
          title="Not saved on this phone yet"
          message="The chat loads when you're back online. What you write now is sent then."
        />
      )}
    </ScrollView>
  );
}
