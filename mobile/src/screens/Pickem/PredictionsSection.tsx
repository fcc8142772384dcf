import { PREDICTION_POINTS } from '@rafters/contracts/leaderboard';
import type { League } from '@rafters/contracts/leagues';
import type { PredictionsBoard } from '@rafters/contracts/picks';
import { useState, type ReactElement } from 'react';
import { useGetPredictionsBoardQuery } from '../../store/api/pickemApi';
import { BoardFrame, type BoardProps } from './BoardFrame';
import { PREDICTION_RULES } from './contestTexts';
import { PickProgress } from './PickProgress';
import { PredictionCard } from './PredictionCard';
import { usePickQueue } from './usePickQueue';

function Predictions({ league, board, clockOffsetMs }: BoardProps<PredictionsBoard>): ReactElement {
  const queue = usePickQueue(board);
  const predictions = board.predictions.map(prediction => ({
    ...prediction,
    locksAt: board.locksAt,
    isLocked: board.isLocked,
    ownChoice: queue.unsentChoices.get(prediction.questionId) ?? prediction.ownChoice,
  }));

  return (
    <>
      <PickProgress
        leagueId={league.id}
        label={`${board.year} predictions`}
        items={predictions}
        pointsPerPick={PREDICTION_POINTS}
        clockOffsetMs={clockOffsetMs}
      />
      {predictions.map(prediction => (
        <PredictionCard
          key={prediction.questionId}
          league={league}
          board={board}
          prediction={prediction}
          queue={queue}
        />
      ))}
    </>
  );
}

export function PredictionsSection({ league }: { league: League }): ReactElement {
  const [year, setYear] = useState<number>();
  const query = useGetPredictionsBoardQuery({ leagueId: league.id, year });
  return (
    <BoardFrame
      league={league}
      contestType="season"
      query={query}
      rules={PREDICTION_RULES}
      onYearChange={setYear}
    >
      {boardProps => <Predictions {...boardProps} />}
    </BoardFrame>
  );
}
