import type { PickSummary } from '@rafters/contracts/picks';
import type { ColorToken } from '../../theme/colors';
import { formatCount } from '../../utils/formatNumber';

export interface StatusText {
  text: string;
  color: ColorToken;
}

interface PickState extends Pick<PickSummary, 'ownChoice' | 'ownResult'> {
  isLocked: boolean;
  /** What a correct pick is worth. */
  points: number;
}

/** Describes the viewer's pick as the server has it. */
export function describePick({ ownChoice, ownResult, isLocked, points }: PickState): StatusText {
  if (ownResult === 'won') return { text: `+${formatCount(points, 'point')}`, color: 'positive' };
  if (ownResult === 'lost') return { text: 'Wrong pick', color: 'negative' };
  if (ownResult === 'void') return { text: 'Void, no points', color: 'foregroundSecondary' };
  if (isLocked) return { text: ownChoice ? 'Locked in' : 'No pick', color: 'foregroundSecondary' };
  return ownChoice
    ? { text: 'Saved', color: 'foregroundSecondary' }
    : { text: 'Make your pick', color: 'highlightText' };
}
