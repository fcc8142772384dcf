import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Text/Icon';

/** Marks its parent as the viewer's pick, with a cross if that pick has lost. */
export function CornerMark({ hasLost = false }: { hasLost?: boolean }): ReactElement {
  return (
    <View
      className={clsx(
        'absolute -right-1.5 -top-1.5 h-5 w-5 items-center justify-center rounded-full border-2 border-card',
        hasLost ? 'bg-destructive' : 'bg-primary',
      )}
    >
      <Icon icon={hasLost ? X : Check} size={12} color="onPrimary" />
    </View>
  );
}
