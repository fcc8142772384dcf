import type { ContestType } from '@rafters/contracts/contests';
import type { League } from '@rafters/contracts/leagues';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { QueryView, type QueryResult } from '../../components/Feedback/QueryView';
import { SelectChip } from '../../components/Input/SelectChip';
import { FilterRow } from '../../components/Layout/FilterRow';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { useRefreshControl } from '../../components/Layout/useRefreshControl';
import { ExplanationLink, type Explanation } from '../../components/Sheet/ExplanationLink';
import { SkeletonBlock, SkeletonCards } from '../../components/Skeleton/Skeleton';
import type { BoardData } from '../../store/api/pickemApi';
import { NoContest, OffseasonBanner } from './ContestPrompts';

const SKELETON = (
  <>
    <SkeletonBlock className="h-24" />
    <SkeletonCards />
  </>
);

export interface BoardProps<Board> {
  league: League;
  board: Board;
  clockOffsetMs: number;
}

interface BoardFrameProps<Board> {
  league: League;
  /** The contest to offer if the league has no board. */
  contestType: ContestType;
  /** `data` is the latest result for any arguments, which keeps the chips on screen while another one loads. */
  query: QueryResult<BoardData<Board>> & { data?: BoardData<Board> };
  rules: Explanation[];
  weekChip?: ReactNode;
  onYearChange: (year: number) => void;
  children: (boardProps: BoardProps<Board>) => ReactNode;
}

/** What every section of the Pick'em tab shares: the chips, the rules, the query's states and the empty state. */
export function BoardFrame<Board extends { year: number }>({
  league,
  contestType,
  query,
  rules,
  weekChip,
  onYearChange,
  children,
}: BoardFrameProps<Board>): ReactElement {
  const refreshControl = useRefreshControl(query, league.id);
  const yearOptions = query.data?.years.map(year => ({ value: year, label: String(year) })) ?? [];

  return (
    <>
      {query.data?.board && (
        <FilterRow>
          <SelectChip
            title="Season"
            options={yearOptions}
            value={query.data.board.year}
            onChange={onYearChange}
          />
          {weekChip}
          <View className="grow" />
          <ExplanationLink title="How it works" explanations={rules} />
        </FilterRow>
      )}
      <QueryView query={query} skeleton={SKELETON}>
        {({ board, isOffseason, clockOffsetMs }) => (
          <ScrollContent refreshControl={refreshControl}>
            {board && isOffseason && <OffseasonBanner league={league} type={contestType} />}
            {board ? (
              children({ league, board, clockOffsetMs })
            ) : (
              <NoContest league={league} type={contestType} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </>
  );
}
