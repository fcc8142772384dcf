import type { SeasonSummary } from '@rafters/contracts/leagues';
import type { ReactElement } from 'react';
import { describeSeason } from '../../utils/seasons';
import { SelectChip } from './SelectChip';

interface SeasonChipProps {
  seasons: SeasonSummary[];
  year: number;
  onChange: (year: number) => void;
}

export function SeasonChip({ seasons, year, onChange }: SeasonChipProps): ReactElement {
  const options = seasons.map(season => ({
    value: season.year,
    label: String(season.year),
    description: describeSeason(season),
  }));
  return <SelectChip title="Season" options={options} value={year} onChange={onChange} />;
}
