import type { Page } from '@rafters/contracts/http';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { QueryView, type QueryResult } from '../../components/Feedback/QueryView';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { useRefreshControl } from '../../components/Layout/useRefreshControl';
import { SkeletonCards } from '../../components/Skeleton/Skeleton';

interface PagedQuery<Item> extends QueryResult<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
}

interface TransactionListProps<Item> {
  leagueId: string;
  query: PagedQuery<Item>;
  header?: ReactElement;
  emptyState: ReactElement;
  renderCard: (item: Item) => ReactElement;
}

/** A list of cards that loads the next page near its end. The button is for when that request fails. */
export function TransactionList<Item extends { id: string }>({
  leagueId,
  query,
  header,
  emptyState,
  renderCard,
}: TransactionListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(query, leagueId);
  const footer = (
    <View className="px-4 pb-4 pt-1.5">
      {query.hasNextPage && (
        <Button
          label="Show older"
          variant="secondary"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </View>
  );

  return (
    <QueryView query={query} skeleton={<SkeletonCards />}>
      {({ pages }) => {
        const items = pages.flatMap(page => page.items);
        if (items.length === 0)
          return <ScrollContent refreshControl={refreshControl}>{emptyState}</ScrollContent>;
        return (
          <FlashList
            data={items}
            keyExtractor={item => item.id}
            renderItem={({ item }) => <View className="px-4 py-1.5">{renderCard(item)}</View>}
            ListHeaderComponent={header}
            ListFooterComponent={footer}
            onEndReached={() =>
              query.hasNextPage && !query.isFetching && !query.error && query.fetchNextPage()
            }
            onEndReachedThreshold={1}
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={refreshControl}
            showsVerticalScrollIndicator={false}
          />
        );
      }}
    </QueryView>
  );
}
