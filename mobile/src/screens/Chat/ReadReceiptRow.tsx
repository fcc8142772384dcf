import type { League } from '@rafters/contracts/leagues';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { Touchable } from '../../components/Button/Touchable';
import { ListCard } from '../../components/Layout/Card';
import { Row, RowText } from '../../components/Layout/Row';
import { Sheet } from '../../components/Sheet/Sheet';
import { AppText } from '../../components/Text/AppText';
import { Icon } from '../../components/Text/Icon';
import { useCachedChatStatus } from '../../store/api/chatApi';
import { getMemberIdentity } from '../../utils/members';
import { useViewerId } from './useViewerId';

const MAX_AVATAR_COUNT = 3;

/** Who has read the viewer's message with `sequence`. */
export function ReadReceiptRow({ league, sequence }: { league: League; sequence: number }): ReactElement {
  const viewerId = useViewerId();
  const readSequences = useCachedChatStatus(league.id)?.readSequences ?? {};
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const readers = league.members
    .filter(({ userId }) => userId !== viewerId && (readSequences[userId] ?? 0) >= sequence)
    .map(({ userId }) => ({ userId, ...getMemberIdentity(league, userId) }));
  const summary = `Read by ${readers.length}`;

  if (readers.length === 0) {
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
        {readers.slice(0, MAX_AVATAR_COUNT).map(reader => (
          <Avatar key={reader.userId} subject={reader} size={20} />
        ))}
      </Touchable>
      <Sheet title={summary} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <ListCard>
          {readers.map(reader => (
            <Row key={reader.userId}>
              <Avatar subject={reader} />
              <RowText title={reader.name} subtitle={reader.displayName} />
            </Row>
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}
