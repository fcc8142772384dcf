import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { FIRST_PAGE_ONLY, useListMovesInfiniteQuery } from '../../store/api/tradesApi';
import { MoveCard } from './MoveCard';
import { NoTransactions, type FilteredListProps } from './NoTransactions';
import { TransactionList } from './TransactionList';

export function MoveList(props: FilteredListProps): ReactElement {
  const { league, filters } = props;
  const query = useListMovesInfiniteQuery({ leagueId: league.id, ...filters }, FIRST_PAGE_ONLY);
  return (
    <TransactionList
      leagueId={league.id}
      query={query}
      emptyState={
        <NoTransactions
          icon={UserPlus}
          noun="moves"
          message="Waiver claims, free-agent signings and drops appear here after the next sync."
          {...props}
        />
      }
      renderCard={move => <MoveCard league={league} move={move} />}
    />
  );
}
