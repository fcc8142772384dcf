import type { League } from '@rafters/contracts/leagues';
import type { TransactionFilters } from '@rafters/contracts/trades';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/Feedback/EmptyState';

export interface FilteredListProps {
  league: League;
  filters: TransactionFilters;
  onClearFilters: () => void;
}

interface NoTransactionsProps extends FilteredListProps {
  icon: LucideIcon;
  /** A plural, such as "trades". */
  noun: string;
  /** The message for a league that has none at all. */
  message: string;
}

export function NoTransactions({
  league,
  filters,
  onClearFilters,
  icon,
  noun,
  message,
}: NoTransactionsProps): ReactElement {
  const seasons = league.seasons.filter(({ year }) => year === (filters.year ?? year));
  const isFiltered = filters.year !== undefined || filters.managerId !== undefined;
  const action = isFiltered ? { label: 'Clear filters', onPress: onClearFilters } : undefined;

  if (seasons.length > 0 && seasons.every(season => season.coverage === 'scores_only')) {
    const period = filters.year ?? 'this league';
    return (
      <EmptyState
        icon={icon}
        title="Scores only"
        message={`Your platform didn't keep the ${noun} of ${period}.`}
        action={action}
      />
    );
  }
  if (isFiltered)
    return (
      <EmptyState
        icon={icon}
        title={`No ${noun} found`}
        message="Try another season or manager."
        action={action}
      />
    );
  return <EmptyState icon={icon} title={`No ${noun} yet`} message={message} />;
}
