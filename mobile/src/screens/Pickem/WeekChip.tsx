import type { BoardQuery, WeekSelection } from '@rafters/contracts/picks';
import type { ReactElement } from 'react';
import { SelectChip } from '../../components/Input/SelectChip';

interface WeekChipProps {
  board: WeekSelection | null | undefined;
  selection: BoardQuery;
  onChange: (selection: BoardQuery) => void;
}

/** The current week is selected by omitting `week`, so that it has one cache entry and stays readable offline. */
export function WeekChip({ board, selection, onChange }: WeekChipProps): ReactElement | null {
  if (!board?.weeks.length) return null;
  const { weeks, currentWeek } = board;
  return (
    <SelectChip
      title="Week"
      options={weeks.map(week => ({
        value: week,
        label: `Week ${week}`,
        description: week === currentWeek ? 'Current week' : undefined,
      }))}
      value={selection.week ?? currentWeek}
      onChange={week => onChange({ year: selection.year, week: week === currentWeek ? undefined : week })}
    />
  );
}
