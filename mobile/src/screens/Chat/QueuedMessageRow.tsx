import type { ReactElement } from 'react';
import { View } from 'react-native';
import { QueuedWriteStatus } from '../../components/Composer/QueuedWriteStatus';
import { moveMessageToDraft } from '../../store/chat/chatDraft';
import { useAppDispatch } from '../../store/hooks';
import type { QueuedMessage } from './chatRows';
import { MessageContent } from './MessageContent';

export function QueuedMessageRow({ write }: { write: QueuedMessage }): ReactElement {
  const dispatch = useAppDispatch();
  const { leagueId, image, payload } = write;
  return (
    <View className="gap-1 pl-20 pr-4 pt-3">
      <MessageContent content={{ leagueId, image, ...payload }} tone="queued" />
      <QueuedWriteStatus write={write} align="end" onEdit={() => dispatch(moveMessageToDraft(write))} />
    </View>
  );
}
