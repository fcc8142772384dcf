import type { League } from '@rafters/contracts/leagues';
import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/Button/Touchable';
import { Icon } from '../../components/Text/Icon';
import { useColors } from '../../theme/ThemeScope';
import { FeedList } from './FeedList';

export function FeedTab({ league }: { league: League }): ReactElement {
  const navigation = useNavigation();
  const colors = useColors();
  return (
    <View className="flex-1">
      <FeedList league={league} />
      <Touchable
        aria-label="New post"
        haptic="impact"
        onPress={() => navigation.navigate('PostEditor', { leagueId: league.id })}
        className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-full bg-primary"
        style={{ boxShadow: `0 6px 20px -4px ${colors.primary}` }}
      >
        <Icon icon={PenLine} size={24} color="onPrimary" />
      </Touchable>
    </View>
  );
}
