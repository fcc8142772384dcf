import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Text/Icon';

/** An icon with the size and shape of an avatar, to lead a row. */
export function IconTile({ icon }: { icon: LucideIcon }): ReactElement {
  return (
    <View className="h-9 w-9 items-center justify-center rounded-control bg-primaryTint">
      <Icon icon={icon} size={18} color="primaryText" />
    </View>
  );
}
