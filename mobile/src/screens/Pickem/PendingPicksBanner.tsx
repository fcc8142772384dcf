import type { ListedLeague } from '@rafters/contracts/leagues';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Feedback/Banner';
import { AppText } from '../../components/Text/AppText';
import { formatCount } from '../../utils/formatNumber';
import { formatKickoff } from './lockTime';

export function PendingPicksBanner({
  league: { pendingPicks },
}: {
  league: ListedLeague;
}): ReactElement | null {
  if (!pendingPicks) return null;
  return (
    <Banner tone="highlight" message={`${formatCount(pendingPicks.count, 'pick')} to make`}>
      <AppText variant="caption" color="highlightText">
        Locks {formatKickoff(pendingPicks.locksAt)}
      </AppText>
    </Banner>
  );
}
