import { WEEKLY_PICK_POINTS } from '@rafters/contracts/leaderboard';
import type { League } from '@rafters/contracts/leagues';
import { PLATFORM_NAMES } from '@rafters/contracts/linking';
import type { BoardQuery, WeeklyBoard } from '@rafters/contracts/picks';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { useGetWeeklyBoardQuery } from '../../store/api/pickemApi';
import { BoardFrame, type BoardProps } from './BoardFrame';
import { WEEKLY_RULES } from './contestTexts';
import { GameCard } from './GameCard';
import { NoSchedule } from './NoSchedule';
import { PickProgress } from './PickProgress';
import { usePickQueue } from './usePickQueue';
import { WeekChip } from './WeekChip';

function WeeklyGames({ league, board, clockOffsetMs }: BoardProps<WeeklyBoard>): ReactElement {
  const queue = usePickQueue(board);
  if (board.weeks.length === 0) return <NoSchedule year={board.year} />;
  if (board.games.length === 0) {
    return (
      <EmptyState
        icon={CalendarClock}
        title="No matchups yet"
        message={`Picks open once ${PLATFORM_NAMES[league.platform]} has your league's matchups for Week ${board.week} of ${board.year}.`}
      />
    );
  }

  const games = board.games.map(game => ({
    ...game,
    ownChoice: queue.unsentChoices.get(game.gameId) ?? game.ownChoice,
  }));
  return (
    <>
      <PickProgress
        leagueId={league.id}
        label={`Week ${board.week}`}
        items={games}
        pointsPerPick={WEEKLY_PICK_POINTS}
        clockOffsetMs={clockOffsetMs}
      />
      {games.map(game => (
        <GameCard key={game.gameId} league={league} game={game} queue={queue} />
      ))}
    </>
  );
}

export function WeeklySection({ league }: { league: League }): ReactElement {
  const [selection, setSelection] = useState<BoardQuery>({});
  const query = useGetWeeklyBoardQuery({ leagueId: league.id, ...selection });
  return (
    <BoardFrame
      league={league}
      contestType="weekly"
      query={query}
      rules={WEEKLY_RULES}
      weekChip={<WeekChip board={query.data?.board} selection={selection} onChange={setSelection} />}
      onYearChange={year => setSelection({ year })}
    >
      {boardProps => <WeeklyGames {...boardProps} />}
    </BoardFrame>
  );
}
