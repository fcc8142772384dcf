import type { Post } from '@rafters/contracts/feed';
import type { League } from '@rafters/contracts/leagues';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { Touchable } from '../../components/Button/Touchable';
import type { ContentReference } from '../../components/Moderation/moderationActions';
import { CommentCount } from '../../components/Thread/CommentCount';
import { InlineIconButton } from '../../components/Thread/InlineIconButton';
import { ReactionBar } from '../../components/Thread/ReactionBar';
import { TradeSides } from '../../components/Trade/TradeCard';
import { useLeagueLinks } from '../../navigation/useLeagueLinks';
import { formatCount } from '../../utils/formatNumber';
import { AutoPostCard } from './AutoPostCard';
import { BrokenRecordContent } from './BrokenRecordContent';
import { MemberPostCard } from './MemberPostCard';
import { PollView } from './PollView';
import { RemovedPostCard } from './RemovedPostCard';
import { WeekAwardsContent } from './WeekAwardsContent';
import { WelcomeContent } from './WelcomeContent';

interface PostCardProps {
  league: League;
  post: Post;
  /** In the feed, the card has its reactions and opens its thread. */
  isInFeed?: boolean;
  onOpenMenu: (content: ContentReference) => void;
}

export const PostCard = memo(function PostCard({
  league,
  post,
  isInFeed,
  onOpenMenu,
}: PostCardProps): ReactElement {
  const { id, threadId, authorId, createdAt, content, reactions, commentCount } = post;
  const leagueId = league.id;
  const navigation = useNavigation();
  const { openTrade } = useLeagueLinks(leagueId);

  function openThread(): void {
    if (threadId === id) navigation.navigate('Post', { leagueId, postId: id });
    else openTrade(threadId);
  }

  const commentsButton = (
    <Touchable
      aria-label={formatCount(commentCount, 'comment')}
      onPress={openThread}
      className="min-h-11 min-w-11 items-end justify-center"
    >
      <CommentCount count={commentCount} />
    </Touchable>
  );
  const hasMenu = authorId !== null || league.role === 'commissioner';
  const cardProps = {
    createdAt,
    onOpen: isInFeed ? openThread : undefined,
    menuButton: hasMenu && (
      <InlineIconButton
        icon={Ellipsis}
        label="Post options"
        onPress={() => onOpenMenu({ type: 'post', id, authorId })}
      />
    ),
    footer: isInFeed && (
      <ReactionBar league={league} targetId={threadId} reactions={reactions}>
        {commentsButton}
      </ReactionBar>
    ),
  };

  switch (content.kind) {
    case 'user':
      return (
        <MemberPostCard
          league={league}
          authorId={authorId}
          body={content.body}
          image={content.image}
          {...cardProps}
        >
          {content.poll && <PollView league={league} postId={id} poll={content.poll} />}
        </MemberPostCard>
      );
    case 'trade':
      return (
        <AutoPostCard title="Trade" {...cardProps}>
          <TradeSides leagueId={leagueId} trade={content.trade} />
        </AutoPostCard>
      );
    case 'week':
      return (
        <AutoPostCard title={`Week ${content.results.week} results`} tone="violet" {...cardProps}>
          <WeekAwardsContent leagueId={leagueId} awards={content.results} />
        </AutoPostCard>
      );
    case 'record':
      return (
        <AutoPostCard title="New league record" tone="gold" {...cardProps}>
          <BrokenRecordContent leagueId={leagueId} record={content.record} />
        </AutoPostCard>
      );
    case 'welcome':
      return (
        <AutoPostCard title="Welcome" tone="violet" {...cardProps}>
          <WelcomeContent league={league} />
        </AutoPostCard>
      );
    case 'removed':
      return <RemovedPostCard>{isInFeed && commentCount > 0 && commentsButton}</RemovedPostCard>;
  }
});
