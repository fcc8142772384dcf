import { clsx } from 'clsx';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/Button/Touchable';
import { AppText } from '../../components/Text/AppText';
import { Icon } from '../../components/Text/Icon';
import { formatNumber } from '../../utils/formatNumber';

interface PollOptionProps {
  label: string;
  /** The option's share of the votes, from 0 to 100. Undefined while the poll has none. */
  percentage?: number;
  isChosen?: boolean;
  /** Undefined if the poll takes no votes. */
  onPress?: () => void;
}

export function PollOption({ label, percentage, isChosen = false, onPress }: PollOptionProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      disabled={!onPress}
      haptic="selection"
      onPress={onPress}
      className={clsx(
        'overflow-hidden rounded-control border',
        isChosen ? 'border-primary' : 'border-outline',
      )}
    >
      <View
        className={clsx('absolute bottom-0 left-0 top-0 bg-primary', isChosen ? 'opacity-35' : 'opacity-15')}
        style={{ width: `${percentage ?? 0}%` }}
      />
      <View className="min-h-[42px] flex-row items-center gap-2 px-3 py-2">
        <AppText className="flex-1">{label}</AppText>
        {isChosen && <Icon icon={CircleCheck} size={18} color="primaryText" />}
        {percentage !== undefined && <AppText variant="bodyStrong">{formatNumber(percentage)}%</AppText>}
      </View>
    </Touchable>
  );
}
