import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/Button/Touchable';
import { Card, SummaryCard } from '../../components/Layout/Card';
import { AppText } from '../../components/Text/AppText';
import { TimeAgo } from '../../components/Thread/TimeAgo';
import type { SUMMARY_GRADIENTS } from '../../theme/colors';
import type { CommonPostCardProps } from './postCardProps';

interface AutoPostCardProps extends CommonPostCardProps {
  title: string;
  /** Without it, the card has no gradient. */
  tone?: keyof typeof SUMMARY_GRADIENTS;
}

export function AutoPostCard({
  title,
  tone,
  createdAt,
  onOpen,
  menuButton,
  footer,
  children,
}: AutoPostCardProps): ReactElement {
  // The negative margins let the touch targets of the header and footer reach into the card's padding.
  const content = (
    <View className="-mt-3.5">
      <View className="flex-row">
        <Touchable
          disabled={!onOpen}
          onPress={onOpen}
          className="min-h-11 flex-1 flex-row items-center gap-2"
        >
          <AppText
            variant="label"
            color={tone ? 'highlightText' : 'primaryText'}
            numberOfLines={1}
            className={menuButton ? 'shrink' : 'flex-1'}
          >
            {title}
          </AppText>
          <AppText variant="caption" color="foregroundSecondary">
            <TimeAgo time={createdAt} />
          </AppText>
        </Touchable>
        {menuButton}
      </View>
      {children}
      {footer ? <View className="-mb-2.5 mt-1.5">{footer}</View> : null}
    </View>
  );
  return tone ? <SummaryCard tone={tone}>{content}</SummaryCard> : <Card>{content}</Card>;
}
