import type { League } from '@rafters/contracts/leagues';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement, type ReactNode } from 'react';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { QueryView } from '../../components/Feedback/QueryView';
import { SelectChip } from '../../components/Input/SelectChip';
import { FilterRow } from '../../components/Layout/FilterRow';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { useRefreshControl } from '../../components/Layout/useRefreshControl';
import { SkeletonCards } from '../../components/Skeleton/Skeleton';
import { useGetScoreboardQuery } from '../../store/api/rankingsApi';
import { MatchupCard } from './MatchupCard';

interface ScoresSectionProps {
  league: League;
  year: number;
  seasonChip: ReactNode;
}

export function ScoresSection({ league, year, seasonChip }: ScoresSectionProps): ReactElement {
  const [selectedWeek, setSelectedWeek] = useState<number>();
  const query = useGetScoreboardQuery({ leagueId: league.id, year, week: selectedWeek });
  const refreshControl = useRefreshControl(query, league.id);
  const week = selectedWeek ?? query.data?.week;
  const weekOptions = query.data?.weeks.map(value => ({ value, label: `Week ${value}` })) ?? [];

  return (
    <>
      <FilterRow>
        {seasonChip}
        {week ? (
          <SelectChip title="Week" options={weekOptions} value={week} onChange={setSelectedWeek} />
        ) : null}
      </FilterRow>
      <QueryView query={query} skeleton={<SkeletonCards />}>
        {({ matchups }) => (
          <ScrollContent refreshControl={refreshControl}>
            {matchups.length === 0 && (
              <EmptyState
                icon={CalendarClock}
                title="No matchups"
                message="Scores appear once your platform has a schedule for this season."
              />
            )}
            {matchups.map(matchup => (
              <MatchupCard key={matchup.id} league={league} matchup={matchup} />
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </>
  );
}
