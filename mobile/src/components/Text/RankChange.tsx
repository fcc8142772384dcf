import type { ReactElement } from 'react';
import { AppText } from './AppText';

export function describeRankChange(change: number | null): string {
  if (!change) return 'no change';
  return `${change > 0 ? 'up' : 'down'} ${Math.abs(change)}`;
}

/** `change` is the number of ranks gained. */
export function RankChange({ change }: { change: number | null }): ReactElement {
  if (!change)
    return (
      <AppText variant="small" color="foregroundMuted" aria-label={describeRankChange(change)}>
        –
      </AppText>
    );
  return (
    <AppText
      variant="small"
      color={change > 0 ? 'positive' : 'negative'}
      aria-label={describeRankChange(change)}
    >
      {`${change > 0 ? '▲' : '▼'}${Math.abs(change)}`}
    </AppText>
  );
}
