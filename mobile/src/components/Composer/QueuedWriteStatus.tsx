import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { discardWrite, retryWrite } from '../../store/queue/queue';
import { selectIsOffline } from '../../store/slices/networkSlice';
import type { QueuedWrite } from '../../store/slices/queueSlice';
import { Button } from '../Button/Button';
import { AppText } from '../Text/AppText';
import { Icon } from '../Text/Icon';

interface QueuedWriteStatusProps {
  write: QueuedWrite;
  align?: 'start' | 'end';
  /** Adds an Edit button to a refusal. It should move the content to an editor, and discard the write. */
  onEdit?: () => void;
}

/** The line under a queued post, comment or message: that it is pending, or why it was refused and what to do. */
export function QueuedWriteStatus({ write, align = 'start', onEdit }: QueuedWriteStatusProps): ReactElement {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const { clientId, refusal } = write;
  const rowClass = clsx('flex-row items-center gap-1.5', align === 'end' ? 'justify-end' : 'justify-start');

  const discardButton = (
    <Button size="small" variant="plain" label="Discard" onPress={() => dispatch(discardWrite(clientId))} />
  );

  if (!refusal) {
    return (
      <View className={rowClass}>
        <Icon icon={Clock} size={12} color="foregroundSecondary" />
        <AppText variant="caption" color="foregroundSecondary">
          {isOffline ? 'Not sent yet' : 'Sending'}
        </AppText>
        {/* On a weak connection, an upload can hold back the league's later writes for long. */}
        {isOffline && write.image ? discardButton : null}
      </View>
    );
  }

  return (
    <View className="gap-2">
      <View className={rowClass}>
        <Icon icon={CircleAlert} size={14} color="negative" />
        <AppText role="alert" variant="captionStrong" color="negative" className="shrink">
          Not sent. {refusal.message}
        </AppText>
      </View>
      <View className={clsx(rowClass, 'flex-wrap')}>
        <Button
          size="small"
          variant="secondary"
          label="Retry"
          onPress={() => dispatch(retryWrite(clientId))}
        />
        {onEdit && <Button size="small" variant="secondary" label="Edit" onPress={onEdit} />}
        {discardButton}
      </View>
    </View>
  );
}
