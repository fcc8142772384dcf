import { isPollClosed, type Poll } from '@rafters/contracts/feed';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { formatCount } from '../../utils/formatNumber';
import { joinDetails } from '../../utils/formatText';

/** Returns "No votes yet", "9 votes · Closes in 3 days" or "9 votes · Final results". */
export function describePoll(poll: Poll, now: Date): string {
  const voteCount = formatCount(poll.votes.length, 'vote');
  if (isPollClosed(poll, now)) return joinDetails(voteCount, 'Final results');
  return joinDetails(
    poll.votes.length > 0 ? voteCount : 'No votes yet',
    poll.closesAt && `Closes in ${formatDistanceStrict(poll.closesAt, now)}`,
  );
}
