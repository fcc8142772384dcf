import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { getErrorMessage } from '../../services/apiFailure';
import { leaguesApi } from '../../store/api/leaguesApi';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/slices/toastSlice';
import { useColors } from '../../theme/ThemeScope';
import type { QueryResult } from '../Feedback/QueryView';

/** Returns the pull-to-refresh control that reloads `query`. With `leagueId`, it also asks for a sync of that league. */
export function useRefreshControl(
  query: QueryResult<unknown>,
  leagueId?: string,
): ReactElement<RefreshControlProps> {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    // The server declines during the sync cooldown, which needs no message.
    if (leagueId) void dispatch(leaguesApi.endpoints.startSync.initiate({ leagueId }, { track: false }));
    const message = getErrorMessage((await query.refetch()).error);
    if (message) dispatch(toastShown({ tone: 'negative', message }));
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={colors.primaryText}
      colors={[colors.primaryText]}
      progressBackgroundColor={colors.cardRaised}
    />
  );
}
