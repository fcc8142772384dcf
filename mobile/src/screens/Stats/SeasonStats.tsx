import type { League, SeasonSummary } from '@rafters/contracts/leagues';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Feedback/Banner';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { QueryView } from '../../components/Feedback/QueryView';
import { SeasonChip } from '../../components/Input/SeasonChip';
import { SelectChip } from '../../components/Input/SelectChip';
import { FilterRow } from '../../components/Layout/FilterRow';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { useRefreshControl } from '../../components/Layout/useRefreshControl';
import type { SelectOption } from '../../components/Sheet/OptionSheet';
import { useGetPlayerTableQuery } from '../../store/api/playersApi';
import { PlayerFilterBar } from './PlayerFilterBar';
import { NO_FILTERS, type PlayerFilters, type RosterFilter, type SortOrder } from './playerFilters';
import { PlayerList } from './PlayerList';
import { StatsExplanation } from './StatsExplanation';

const ROSTER_OPTIONS: SelectOption<RosterFilter>[] = [
  { value: 'all', label: 'All players' },
  { value: 'rostered', label: 'Rostered' },
  { value: 'freeAgents', label: 'Free agents' },
  { value: 'ownTeam', label: 'My team' },
];

const SCORES_ONLY_TEXT = {
  title: 'Scores only',
  message: "Your platform didn't keep player scores for this season. Try another one.",
};
const NO_PLAYERS_TEXT = { title: 'No players yet', message: 'They appear here after your draft.' };

function getSeasonNotice({ lastFinalWeek, coverage }: SeasonSummary): string | null {
  if (lastFinalWeek === 0) return 'No games yet. Form and POR start with the season.';
  return coverage === 'partial' ? 'Part of this season is missing, so rosters may be incomplete.' : null;
}

interface SeasonStatsProps {
  league: League;
  season: SeasonSummary;
  onChangeYear: (year: number) => void;
}

export function SeasonStats({ league, season, onChangeYear }: SeasonStatsProps): ReactElement {
  const query = useGetPlayerTableQuery({ leagueId: league.id, year: season.year });
  const refreshControl = useRefreshControl(query, league.id);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [order, setOrder] = useState<SortOrder>({ column: 'value', direction: 'desc' });
  const changeFilters = (changes: Partial<PlayerFilters>): void => setFilters({ ...filters, ...changes });
  const notice = getSeasonNotice(season);
  const isScoresOnly = season.coverage === 'scores_only';

  return (
    <>
      <PlayerFilterBar positions={query.data?.positions ?? []} filters={filters} onChange={changeFilters} />
      <FilterRow className="-mt-2">
        <SeasonChip seasons={league.seasons} year={season.year} onChange={onChangeYear} />
        <SelectChip
          title="Show"
          options={ROSTER_OPTIONS.filter(option => option.value !== 'ownTeam' || league.managerId)}
          value={filters.roster}
          isSelected={filters.roster !== 'all'}
          onChange={roster => changeFilters({ roster })}
        />
        <View className="grow items-end">
          {query.currentData && <StatsExplanation leagueId={league.id} table={query.currentData} />}
        </View>
      </FilterRow>
      <QueryView query={query}>
        {table =>
          table.players.length === 0 || (isScoresOnly && !table.hasNflStats) ? (
            <ScrollContent refreshControl={refreshControl}>
              <EmptyState icon={ChartNoAxesColumn} {...(isScoresOnly ? SCORES_ONLY_TEXT : NO_PLAYERS_TEXT)} />
            </ScrollContent>
          ) : (
            <>
              {notice !== null && (
                <View className="px-4 py-1.5">
                  <Banner message={notice} />
                </View>
              )}
              <PlayerList
                league={league}
                table={table}
                filters={filters}
                order={order}
                refreshControl={refreshControl}
                onChangeOrder={setOrder}
                onClearFilters={() => setFilters(NO_FILTERS)}
              />
            </>
          )
        }
      </QueryView>
    </>
  );
}
