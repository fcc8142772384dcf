import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../utils/formatNumber';
import { AppText } from '../Text/AppText';
import { Icon } from '../Text/Icon';

export function CommentCount({ count }: { count: number }): ReactElement {
  return (
    <View accessible aria-label={formatCount(count, 'comment')} className="flex-row items-center gap-1.5">
      <Icon icon={MessageCircle} size={18} color="foregroundSecondary" />
      {count > 0 && (
        <AppText variant="control" color="foregroundSecondary">
          {count}
        </AppText>
      )}
    </View>
  );
}
