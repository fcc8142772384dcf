import type { Message } from '@rafters/contracts/chat';
import type { League } from '@rafters/contracts/leagues';
import { clsx } from 'clsx';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { Touchable } from '../../components/Button/Touchable';
import { AppText } from '../../components/Text/AppText';
import { useLeagueLinks } from '../../navigation/useLeagueLinks';
import { useServices } from '../../services/servicesContext';
import { getMemberIdentity, type MemberIdentity } from '../../utils/members';
import { MessageContent } from './MessageContent';
import { MessageReactionChips } from './MessageReactions';

function SenderAvatar({ leagueId, sender }: { leagueId: string; sender: MemberIdentity }): ReactElement {
  const { openManager } = useLeagueLinks(leagueId);
  const { name, managerId } = sender;
  const avatar = <Avatar subject={sender} size={32} />;
  if (!managerId) return avatar;
  return (
    <Touchable aria-label={name} hitSlop={6} onPress={() => openManager(managerId)}>
      {avatar}
    </Touchable>
  );
}

interface MessageRowProps {
  league: League;
  message: Message;
  isOwn: boolean;
  startsGroup: boolean;
  onLongPress: () => void;
}

export function MessageRow({
  league,
  message,
  isOwn,
  startsGroup,
  onLongPress,
}: MessageRowProps): ReactElement {
  const { haptics } = useServices();
  const sender = getMemberIdentity(league, message.senderId);
  const time = format(message.sentAt, 'p');

  function handleLongPress(): void {
    haptics.playEffect('selection');
    onLongPress();
  }

  return (
    <View testID="message-row" className={clsx('gap-1 px-4', startsGroup ? 'pt-3' : 'pt-1')}>
      {startsGroup && (
        <View className={clsx('flex-row pl-11 pr-1', isOwn && 'justify-end')}>
          {!isOwn && (
            <AppText variant="captionStrong" color="foregroundSecondary" numberOfLines={1} className="shrink">
              {sender.name}
            </AppText>
          )}
          <AppText
            variant="caption"
            color="foregroundMuted"
            aria-label={isOwn ? `You, ${time}` : time}
            className="shrink-0"
          >
            {isOwn ? time : ` · ${time}`}
          </AppText>
        </View>
      )}
      <View className="flex-row items-end gap-2">
        {startsGroup && !isOwn ? (
          <SenderAvatar leagueId={league.id} sender={sender} />
        ) : (
          <View className="w-8" />
        )}
        <View className={clsx('flex-1', isOwn ? 'pl-6' : 'pr-8')}>
          <MessageContent content={message} tone={isOwn ? 'own' : 'other'} onLongPress={handleLongPress} />
        </View>
      </View>
      {message.reactions.length > 0 && (
        <MessageReactionChips league={league} message={message} isOwn={isOwn} />
      )}
    </View>
  );
}
