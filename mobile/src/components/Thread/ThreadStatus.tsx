import type { Thread } from '@rafters/contracts/feed';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../Button/Button';
import { Banner } from '../Feedback/Banner';
import type { QueryResult } from '../Feedback/QueryView';
import { SkeletonBlock, SkeletonGroup } from '../Skeleton/Skeleton';

/** Stands in for a thread that is loading or has failed to load, under a subject that is already on screen. */
export function ThreadStatus({ query }: { query: QueryResult<Thread> }): ReactElement {
  if (query.error) {
    return (
      <Banner message="The comments didn't load.">
        <Button
          size="small"
          variant="secondary"
          label="Try again"
          isLoading={query.isFetching}
          onPress={query.refetch}
        />
      </Banner>
    );
  }

  return (
    <SkeletonGroup>
      <SkeletonBlock className="h-7 w-32" />
      <View className="flex-row gap-3">
        <SkeletonBlock className="h-8 w-8" />
        <View className="flex-1 gap-2">
          <SkeletonBlock className="h-3 w-1/3" />
          <SkeletonBlock className="h-3 w-3/4" />
        </View>
      </View>
    </SkeletonGroup>
  );
}
