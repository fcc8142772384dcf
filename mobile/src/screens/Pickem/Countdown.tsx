import { useEffect, type ReactElement } from 'react';
import { getPickemTag, pickemApi } from '../../store/api/pickemApi';
import { useAppDispatch } from '../../store/hooks';
import { useNow } from '../../utils/useNow';
import { SummaryFigure } from './BoardSummary';
import { formatCountdown } from './lockTime';

interface CountdownProps {
  leagueId: string;
  /** Null while the NFL has not set the time. */
  locksAt: string | null;
  clockOffsetMs: number;
}

/** Counts down on the server's clock. At zero it reloads the boards, because only the server decides what is locked. */
export function Countdown({ leagueId, locksAt, clockOffsetMs }: CountdownProps): ReactElement {
  const dispatch = useAppDispatch();
  const serverTimeMs = useNow(1000).getTime() + clockOffsetMs;
  const remainingMs = locksAt ? Math.max(0, Date.parse(locksAt) - serverTimeMs) : null;
  const hasElapsed = remainingMs === 0;

  useEffect(() => {
    if (hasElapsed) dispatch(pickemApi.util.invalidateTags(['LeagueList', getPickemTag(leagueId)]));
  }, [dispatch, hasElapsed, leagueId]);

  if (remainingMs === null) return <SummaryFigure label="Next lock" value="TBD" />;
  return <SummaryFigure label="Next lock" value={hasElapsed ? 'Passed' : formatCountdown(remainingMs)} />;
}
