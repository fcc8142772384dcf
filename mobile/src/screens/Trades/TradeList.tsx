import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { CommentCount } from '../../components/Thread/CommentCount';
import { TradeCard } from '../../components/Trade/TradeCard';
import { FIRST_PAGE_ONLY, useListTradesInfiniteQuery } from '../../store/api/tradesApi';
import { NoTransactions, type FilteredListProps } from './NoTransactions';
import { TraderLeaders } from './TraderLeaders';
import { TransactionList } from './TransactionList';

export function TradeList(props: FilteredListProps): ReactElement {
  const { league, filters } = props;
  const query = useListTradesInfiniteQuery({ leagueId: league.id, ...filters }, FIRST_PAGE_ONLY);
  const totals = query.currentData?.pages[0]?.traderTotals ?? [];

  return (
    <TransactionList
      leagueId={league.id}
      query={query}
      header={filters.managerId ? undefined : <TraderLeaders league={league} totals={totals} />}
      emptyState={
        <NoTransactions
          icon={ArrowLeftRight}
          noun="trades"
          message="Every trade on your platform is graded here after the next sync. Try an offer in the calculator first."
          {...props}
        />
      }
      renderCard={trade => (
        <TradeCard
          leagueId={league.id}
          trade={trade}
          accessory={trade.commentCount > 0 && <CommentCount count={trade.commentCount} />}
        />
      )}
    />
  );
}
