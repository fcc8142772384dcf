import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../Button/Button';
import { AppText } from '../Text/AppText';
import { Icon } from '../Text/Icon';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Why there is nothing here, and what to do next. */
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <View className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-full border border-outlineEmphasis bg-primaryTint">
        <Icon icon={icon} size={30} color="primaryText" />
      </View>
      <AppText role="heading" variant="heading" className="text-center">
        {title}
      </AppText>
      <AppText color="foregroundSecondary" className="mb-3 text-center">
        {message}
      </AppText>
      {action && <Button {...action} />}
    </View>
  );
}
