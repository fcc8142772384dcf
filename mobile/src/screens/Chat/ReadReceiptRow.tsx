import type { League } from '@rafters/contracts/leagues';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { Touchable } from '../../components/Button/Touchable';
import { AppText } from '../../components/Text/AppText';
import { Icon } from '../../components/Text/Icon';
import { MemberChoicesSheet } from '../../components/Thread/MemberChoicesSheet';
import { useCachedChatStatus } from '../../store/api/chatApi';
import { useViewerId } from '../../store/hooks';
import { getMemberIdentity } from '../../utils/members';

const MAX_AVATAR_COUNT = 3;

/** Who has read the viewer's message with `sequence`. */
export function ReadReceiptRow({ league, sequence }: { league: League; sequence: number }): ReactElement {
  const viewerId = useViewerId();
  const readSequences = useCachedChatStatus(league.id)?.readSequences ?? {};
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const readerIds = league.members
    .map(member => member.userId)
    .filter(userId => userId !== viewerId && (readSequences[userId] ?? 0) >= sequence);
  const summary = `Read by ${readerIds.length}`;

  if (readerIds.length === 0) {
    return (
      <View className="h-6 flex-row items-center justify-end gap-1 px-4 pt-1">
        <Icon icon={Check} size={12} color="foregroundSecondary" />
        <AppText variant="caption" color="foregroundSecondary">
          Sent
        </AppText>
      </View>
    );
  }

  return (
    <>
      <Touchable
        aria-label={summary}
        hitSlop={10}
        onPress={() => setIsSheetOpen(true)}
        className="h-6 flex-row items-center gap-1 self-end px-4 pt-1"
      >
        <AppText variant="caption" color="foregroundSecondary" className="pr-0.5">
          {summary}
        </AppText>
        {readerIds.slice(0, MAX_AVATAR_COUNT).map(userId => (
          <Avatar key={userId} subject={getMemberIdentity(league, userId)} size={20} />
        ))}
      </Touchable>
      <MemberChoicesSheet
        title="Your last message"
        league={league}
        choices={[{ label: 'Read by', userIds: readerIds }]}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
