import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/Text/AppText';
import { Icon } from '../../components/Text/Icon';

/** `children` are shown on the right. */
export function RemovedPostCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="min-h-12 flex-row items-center gap-2.5 rounded-panel border border-dashed border-outlineEmphasis px-4">
      <Icon icon={Trash} size={16} color="foregroundMuted" />
      <AppText color="foregroundMuted" className="flex-1">
        Removed
      </AppText>
      {children}
    </View>
  );
}
