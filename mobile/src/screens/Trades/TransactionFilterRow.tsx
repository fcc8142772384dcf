import type { League } from '@rafters/contracts/leagues';
import type { TransactionFilters } from '@rafters/contracts/trades';
import { orderBy } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { SelectChip } from '../../components/Input/SelectChip';
import { FilterRow } from '../../components/Layout/FilterRow';
import { joinDetails } from '../../utils/formatText';
import { describeSeason } from '../../utils/seasons';

interface TransactionFilterRowProps {
  league: League;
  filters: TransactionFilters;
  onChange: (filters: TransactionFilters) => void;
  /** Shown on the right. */
  children: ReactNode;
}

export function TransactionFilterRow({
  league,
  filters,
  onChange,
  children,
}: TransactionFilterRowProps): ReactElement {
  const newestYear = league.seasons[0]?.year;
  const seasonOptions = league.seasons.map(season => ({
    value: season.year,
    label: String(season.year),
    description: describeSeason(season),
  }));
  const managerOptions = orderBy(league.managers, ['lastYear', 'name'], ['desc', 'asc']).map(manager => ({
    value: manager.managerId,
    label: manager.name,
    description: joinDetails(
      manager.ownerName,
      manager.lastYear !== newestYear && `Left after ${manager.lastYear}`,
    ),
    leading: <Avatar subject={manager} size={32} />,
  }));

  return (
    <FilterRow>
      <SelectChip
        title="Season"
        options={[{ value: undefined, label: 'All seasons' }, ...seasonOptions]}
        value={filters.year}
        isSelected={filters.year !== undefined}
        onChange={year => onChange({ ...filters, year })}
      />
      <SelectChip
        title="Manager"
        options={[{ value: undefined, label: 'All managers' }, ...managerOptions]}
        value={filters.managerId}
        isSelected={filters.managerId !== undefined}
        onChange={managerId => onChange({ ...filters, managerId })}
      />
      <View className="grow items-end">{children}</View>
    </FilterRow>
  );
}
