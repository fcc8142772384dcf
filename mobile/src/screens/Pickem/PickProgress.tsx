import type { Lock, PickSummary } from '@rafters/contracts/picks';
import type { ReactElement } from 'react';
import { ProgressBar } from '../../components/Layout/ProgressBar';
import { BoardSummary, SummaryFigure } from './BoardSummary';
import { Countdown } from './Countdown';
import { findNextLockTime } from './lockTime';

interface PickProgressProps {
  leagueId: string;
  label: string;
  /** The games of a week, or the questions of a season. */
  items: (Lock & PickSummary)[];
  pointsPerPick: number;
  clockOffsetMs: number;
}

/** Counts the viewer's picks until everything has locked and a result is in, and the correct ones from then on. */
export function PickProgress({
  leagueId,
  label,
  items,
  pointsPerPick,
  clockOffsetMs,
}: PickProgressProps): ReactElement {
  const isOpen = items.some(item => !item.isLocked);
  const showsResults = !isOpen && items.some(({ ownResult }) => ownResult === 'won' || ownResult === 'lost');
  const correctCount = items.filter(item => item.ownResult === 'won').length;
  const count = showsResults ? correctCount : items.filter(item => item.ownChoice).length;

  return (
    <BoardSummary
      label={label}
      headline={`${count} of ${items.length} ${showsResults ? 'correct' : 'picked'}`}
      figure={
        isOpen ? (
          <Countdown leagueId={leagueId} locksAt={findNextLockTime(items)} clockOffsetMs={clockOffsetMs} />
        ) : (
          <SummaryFigure label="Points" value={String(correctCount * pointsPerPick)} />
        )
      }
    >
      <ProgressBar fraction={count / items.length} />
    </BoardSummary>
  );
}
