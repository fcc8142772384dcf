import { formatTimeAgo } from '../../utils/formatTime';
import { useNow } from '../../utils/useNow';

/** Text for use inside an `AppText`. It keeps itself current without rendering its row again. */
export function TimeAgo({ time }: { time: string }): string {
  return formatTimeAgo(time, useNow());
}
