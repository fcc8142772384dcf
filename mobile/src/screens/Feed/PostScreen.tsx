import type { Post, Thread } from '@rafters/contracts/feed';
import type { League } from '@rafters/contracts/leagues';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Feedback/Banner';
import { QueryView, type QueryResult } from '../../components/Feedback/QueryView';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { useRefreshControl } from '../../components/Layout/useRefreshControl';
import { useContentMenu } from '../../components/Moderation/useContentMenu';
import { SkeletonCards } from '../../components/Skeleton/Skeleton';
import { ThreadView } from '../../components/Thread/ThreadView';
import { useGetThreadQuery } from '../../store/api/feedApi';
import { selectCachedPost } from '../../store/api/feedCache';
import { useCachedLeague } from '../../store/api/leaguesApi';
import { useBlockedUserIds } from '../../store/api/moderationApi';
import { useAppSelector } from '../../store/hooks';
import { PostCard } from './PostCard';
import { WeekScores } from './WeekScores';

interface PostThreadProps {
  league: League;
  post: Post;
  query: QueryResult<Thread>;
}

function PostThread({ league, post, query }: PostThreadProps): ReactElement {
  const refreshControl = useRefreshControl(query);
  const isBlocked = useBlockedUserIds().has(post.authorId);
  const { openMenu, menu } = useContentMenu(league);
  return (
    <>
      <ThreadView league={league} threadId={post.id} query={query} refreshControl={refreshControl}>
        {isBlocked ? (
          <Banner message="You blocked the author of this post." />
        ) : (
          <PostCard league={league} post={post} onOpenMenu={openMenu} />
        )}
        {post.content.kind === 'week' && <WeekScores leagueId={league.id} results={post.content.results} />}
      </ThreadView>
      {menu}
    </>
  );
}

export function PostScreen({ route }: StaticScreenProps<{ leagueId: string; postId: string }>): ReactElement {
  const { leagueId, postId } = route.params;
  const league = useCachedLeague(leagueId);
  const query = useGetThreadQuery({ leagueId, threadId: postId });
  // The feed's copy shows at once, and lets a member comment offline on a post that was never opened.
  const feedPost = useAppSelector(state => selectCachedPost(state, leagueId, postId));
  const post = query.currentData?.post ?? feedPost;

  return (
    <Screen header={<Header title="Post" subtitle={league?.name} />}>
      <QueryView
        query={{ ...query, currentData: league && post && { league, post } }}
        skeleton={<SkeletonCards cardCount={2} />}
      >
        {data => <PostThread {...data} query={query} />}
      </QueryView>
    </Screen>
  );
}
