import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../Button/IconButton';
import { AppText } from '../Text/AppText';

interface HeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Icon buttons on the right. */
  children?: ReactNode;
}

export function Header({ title, subtitle, children }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3 px-4 pb-1 pt-2">
      <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
      <View className="flex-1">
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="foregroundSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}
