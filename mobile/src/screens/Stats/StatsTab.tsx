import type { League } from '@rafters/contracts/leagues';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { SeasonStats } from './SeasonStats';

export function StatsTab({ league }: { league: League }): ReactElement {
  const [selectedYear, setSelectedYear] = useState<number>();
  // Also before its first game, the newest season has today's rosters and values.
  const season = league.seasons.find(({ year }) => year === selectedYear) ?? league.seasons[0];

  return season ? (
    <SeasonStats league={league} season={season} onChangeYear={setSelectedYear} />
  ) : (
    <EmptyState
      icon={ChartNoAxesColumn}
      title="No seasons yet"
      message="Stats appear once a season has been imported."
    />
  );
}
