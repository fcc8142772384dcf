import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Banner } from '../../components/Feedback/Banner';
import { useAppDispatch } from '../../store/hooks';
import { PICK_SENDER } from '../../store/queue/pickemSenders';
import { discardWrite, useQueuedWrites } from '../../store/queue/queue';

/** Names the queued picks that the server refused, until the user dismisses them. */
export function RefusedPicksBanner({ leagueId }: { leagueId: string }): ReactElement | null {
  const dispatch = useAppDispatch();
  const writes = useQueuedWrites(PICK_SENDER, leagueId).filter(write => write.refusal);
  if (writes.length === 0) return null;

  const reasons = uniq(writes.map(write => write.refusal?.message));
  const labels = uniq(writes.map(write => write.payload.label));
  return (
    <View className="px-4 pt-3">
      <Banner tone="negative" message={[...reasons, `Not saved: ${labels.join(', ')}`].join('\n')}>
        <Button
          size="small"
          variant="secondary"
          label="Dismiss"
          onPress={() => writes.forEach(write => dispatch(discardWrite(write.clientId)))}
        />
      </Banner>
    </View>
  );
}
