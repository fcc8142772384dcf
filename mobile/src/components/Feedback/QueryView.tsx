import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { toApiFailure } from '../../services/apiFailure';
import { SkeletonGroup, SkeletonRows } from '../Skeleton/Skeleton';
import { EmptyState } from './EmptyState';

/** The part of an RTK Query hook's result that the shared components use. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): PromiseLike<{ error?: unknown }>;
}

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  /** Skeleton blocks in the shape of the content. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** With these statuses the cached data is no longer the user's to see. */
const ACCESS_LOST_STATUSES = [403, 404];

/** Renders a query's loading, error and offline states. Cached data stays on screen while it is fetched again. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryViewProps<Data>): ReactNode {
  const failure = query.error ? toApiFailure(query.error) : null;
  const isAccessLost = failure !== null && ACCESS_LOST_STATUSES.includes(failure.status);
  if (query.currentData !== undefined && !isAccessLost) return children(query.currentData);

  if (!failure) {
    return (
      <View className="flex-1 overflow-hidden px-4 pt-3">
        <SkeletonGroup>{skeleton}</SkeletonGroup>
      </View>
    );
  }

  const isOffline = failure.status === 0;
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      title={isOffline ? 'Not saved on this phone yet' : "This didn't load"}
      message={failure.message}
      action={{ label: 'Try again', onPress: query.refetch, isLoading: query.isFetching }}
    />
  );
}
