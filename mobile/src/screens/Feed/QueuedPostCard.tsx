import type { PostFields } from '@rafters/contracts/feed';
import type { League } from '@rafters/contracts/leagues';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { QueuedWriteStatus } from '../../components/Composer/QueuedWriteStatus';
import { useViewerId } from '../../store/hooks';
import type { QueuedWrite } from '../../store/slices/queueSlice';
import { MemberPostCard } from './MemberPostCard';
import { PollOption } from './PollOption';

export function QueuedPostCard({
  league,
  write,
}: {
  league: League;
  write: QueuedWrite<PostFields>;
}): ReactElement {
  const { leagueId, clientId, createdAt, image, payload } = write;
  const navigation = useNavigation();
  const userId = useViewerId();

  return (
    <MemberPostCard league={league} authorId={userId} createdAt={createdAt} body={payload.body} image={image}>
      {payload.poll && (
        <View className="gap-2">
          {payload.poll.options.map(option => (
            <PollOption key={option} label={option} />
          ))}
        </View>
      )}
      <QueuedWriteStatus
        write={write}
        onEdit={() => navigation.navigate('PostEditor', { leagueId, clientId })}
      />
    </MemberPostCard>
  );
}
