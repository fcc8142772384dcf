import type { BlockedUser } from '@rafters/contracts/moderation';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { Avatar } from '../../components/Avatar/Avatar';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { QueryView } from '../../components/Feedback/QueryView';
import { ListCard } from '../../components/Layout/Card';
import { Header } from '../../components/Layout/Header';
import { Row, RowText } from '../../components/Layout/Row';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { useRefreshControl } from '../../components/Layout/useRefreshControl';
import { SkeletonRows } from '../../components/Skeleton/Skeleton';
import { AppText } from '../../components/Text/AppText';
import { TimeAgo } from '../../components/Thread/TimeAgo';
import { useListBlockedUsersQuery, useUnblockUserMutation } from '../../store/api/moderationApi';
import { useResultToast } from '../../store/useResultToast';
import { joinDetails } from '../../utils/formatText';

function BlockedUserRow({
  user: { userId, displayName, avatarUrl, teamName, blockedAt },
}: {
  user: BlockedUser;
}): ReactElement {
  const showResult = useResultToast();
  const [unblockUser, unblocking] = useUnblockUserMutation();
  const name = displayName ?? 'Unnamed member';

  return (
    <Row>
      <Avatar subject={{ name, avatarUrl }} />
      <RowText
        title={joinDetails(teamName, name)}
        subtitle={
          <>
            Blocked <TimeAgo time={blockedAt} />
          </>
        }
      />
      <Button
        size="small"
        variant="secondary"
        label="Unblock"
        isLoading={unblocking.isLoading}
        onPress={() => showResult(unblockUser({ userId }), `${name} unblocked`)}
      />
    </Row>
  );
}

export function BlockedMembersScreen(): ReactElement {
  const query = useListBlockedUsersQuery();
  const refreshControl = useRefreshControl(query);

  return (
    <Screen header={<Header title="Blocked members" subtitle="In all your leagues" />}>
      <QueryView query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {({ items }) => (
          <ScrollContent refreshControl={refreshControl}>
            {items.length === 0 ? (
              <EmptyState
                icon={Ban}
                title="You haven't blocked anyone"
                message="To block a member, open the options on one of their posts, comments or messages."
              />
            ) : (
              <>
                <ListCard>
                  {items.map(user => (
                    <BlockedUserRow key={user.userId} user={user} />
                  ))}
                </ListCard>
                <AppText variant="caption" color="foregroundSecondary" className="px-4 text-center">
                  You don't see their posts, comments or messages, or get notifications from them. They aren't
                  told.
                </AppText>
              </>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
