import {
  listScoredWeeks,
  rankSeason,
  rankWeek,
  type Leaderboard,
  type LeaderboardRow,
} from '@rafters/contracts/leaderboard';
import type { League } from '@rafters/contracts/leagues';
import { useState, type ReactElement, type ReactNode } from 'react';
import { SelectChip } from '../../components/Input/SelectChip';
import { ListCard } from '../../components/Layout/Card';
import { RowText } from '../../components/Layout/Row';
import { AppText } from '../../components/Text/AppText';
import { RankChange } from '../../components/Text/RankChange';
import { useGetLeaderboardQuery, useGetSurvivorBoardQuery } from '../../store/api/pickemApi';
import { formatCount } from '../../utils/formatNumber';
import { BoardFrame } from './BoardFrame';
import { BoardSummary } from './BoardSummary';
import { LEADERBOARD_RULES } from './contestTexts';
import { MemberRow } from './MemberRow';
import { Podium, PODIUM_SIZE } from './Podium';
import { SurvivorRunCard } from './SurvivorRunCard';

function StandingRow({ league, row }: { league: League; row: LeaderboardRow }): ReactElement {
  const rank = (
    <AppText variant="figure" className="min-w-5 text-center">
      {row.rank}
    </AppText>
  );
  return (
    <MemberRow league={league} userId={row.userId} leading={rank}>
      {({ name, displayName }) => (
        <>
          <RowText title={name} subtitle={displayName} />
          {row.rankChange !== null && <RankChange change={row.rankChange} />}
          <AppText
            variant="figure"
            aria-label={formatCount(row.points, 'point')}
            className="min-w-8 text-right"
          >
            {row.points}
          </AppText>
        </>
      )}
    </MemberRow>
  );
}

interface StandingsProps {
  league: League;
  board: Leaderboard;
  /** Null for the whole season. */
  week: number | null;
  /** Shown between the podium and the table. */
  children: ReactNode;
}

function Standings({ league, board, week, children }: StandingsProps): ReactElement {
  const rows = week === null ? rankSeason(board.members) : rankWeek(board.members, week);
  const title = `${week === null ? board.year : `Week ${week}`} leaderboard`;
  const hasPoints = rows.some(row => row.points > 0);
  const tableRows = hasPoints ? rows.slice(PODIUM_SIZE) : rows;

  return (
    <>
      {hasPoints ? (
        <Podium league={league} title={title} rows={rows} />
      ) : (
        <BoardSummary
          label={title}
          headline="All square"
          note="Points appear here as soon as a result is final."
        />
      )}
      {children}
      {tableRows.length > 0 && (
        <ListCard>
          {tableRows.map(row => (
            <StandingRow key={row.userId} league={league} row={row} />
          ))}
        </ListCard>
      )}
    </>
  );
}

export function LeaderboardSection({ league }: { league: League }): ReactElement {
  const [{ year, week }, setSelection] = useState<{ year?: number; week: number | null }>({ week: null });
  const query = useGetLeaderboardQuery({ leagueId: league.id, year });
  const survivorBoard = useGetSurvivorBoardQuery({ leagueId: league.id, year }).currentData?.board;
  const scoredWeeks = listScoredWeeks(query.data?.board?.members ?? []).reverse();

  const weekChip = (
    <SelectChip
      title="Week"
      options={[
        { value: null, label: 'All weeks' },
        ...scoredWeeks.map(value => ({ value, label: `Week ${value}` })),
      ]}
      value={week}
      onChange={newWeek => setSelection({ year, week: newWeek })}
    />
  );
  return (
    <BoardFrame
      league={league}
      contestType="weekly"
      query={query}
      rules={LEADERBOARD_RULES}
      weekChip={weekChip}
      onYearChange={newYear => setSelection({ year: newYear, week: null })}
    >
      {({ board }) => (
        <Standings league={league} board={board} week={week}>
          {survivorBoard?.year === board.year && <SurvivorRunCard entries={survivorBoard.entries} />}
        </Standings>
      )}
    </BoardFrame>
  );
}
