import type { ReactElement } from 'react';
import { useGetThreadQuery } from '../../store/api/feedApi';
import { ThreadView, type ThreadViewProps } from './ThreadView';

/** A `ThreadView` that loads its own thread, for a subject that comes from another query. */
export function ThreadList(props: Omit<ThreadViewProps, 'query'>): ReactElement {
  const query = useGetThreadQuery({ leagueId: props.league.id, threadId: props.threadId });
  return <ThreadView query={query} {...props} />;
}
