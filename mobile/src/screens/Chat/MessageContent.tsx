import type { Message } from '@rafters/contracts/chat';
import { clsx } from 'clsx';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Photo } from '../../components/Image/Photo';
import { AppText } from '../../components/Text/AppText';
import { Icon } from '../../components/Text/Icon';
import { LinkedText } from '../../components/Text/LinkedText';
import { LONG_PRESS_DELAY_MS } from '../../components/Thread/ReactionChips';
import type { ColorToken } from '../../theme/colors';
import { SharedTradeCard } from './SharedTradeCard';

const ACCESSIBILITY_ACTIONS = [{ name: 'openMenu', label: 'Message options' }];

const TONES = {
  own: {
    className: 'rounded-br-[5px] border-primary bg-primary',
    color: 'onPrimary',
    linkColor: 'onPrimary',
  },
  other: {
    className: 'rounded-bl-[5px] border-outline bg-cardRaised',
    color: 'foreground',
    linkColor: 'primaryText',
  },
  queued: {
    className: 'rounded-br-[5px] border-outlineEmphasis bg-primaryTint',
    color: 'foreground',
    linkColor: 'foreground',
  },
} satisfies Record<string, { className: string; color: ColorToken; linkColor: ColorToken }>;

interface MessageContentProps {
  content: Pick<Message, 'leagueId' | 'body' | 'image' | 'trade'>;
  tone: keyof typeof TONES;
  onLongPress?: () => void;
}

/** A message's trade card, photo and text bubble. A message with none of them reads "Removed". */
export function MessageContent({ content, tone, onLongPress }: MessageContentProps): ReactElement {
  const { leagueId, body, image, trade } = content;
  const { className, color, linkColor } = TONES[tone];

  return (
    <View className={clsx('gap-1', tone === 'other' ? 'items-start' : 'items-end')}>
      {trade && <SharedTradeCard leagueId={leagueId} trade={trade} onLongPress={onLongPress} />}
      {image && <Photo image={image} className="w-[220px]" onLongPress={onLongPress} />}
      {body ? (
        // The text is the accessible element, so that a screen reader reaches its links.
        <Pressable
          accessible={false}
          delayLongPress={LONG_PRESS_DELAY_MS}
          onLongPress={onLongPress}
          className={clsx('max-w-full rounded-[18px] border px-3.5 py-2 active:opacity-70', className)}
        >
          <LinkedText
            color={color}
            linkColor={linkColor}
            accessibilityActions={onLongPress && ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={onLongPress}
          >
            {body}
          </LinkedText>
        </Pressable>
      ) : null}
      {!trade && !image && !body && (
        <View className="flex-row items-center gap-1.5 rounded-[18px] border border-outline px-3.5 py-2">
          <Icon icon={Ban} size={14} color="foregroundMuted" />
          <AppText color="foregroundMuted">Removed</AppText>
        </View>
      )}
    </View>
  );
}
