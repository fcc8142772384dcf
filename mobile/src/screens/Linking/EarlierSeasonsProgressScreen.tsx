import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { ImportScreen } from './ImportScreen';

export function EarlierSeasonsProgressScreen({
  route,
}: StaticScreenProps<{ leagueId: string; beforeYear: number }>): ReactElement {
  const { leagueId, beforeYear } = route.params;
  const navigation = useNavigation();
  const openMatchManagers = useCallback(
    () => navigation.dispatch(StackActions.replace('MatchManagers', { leagueId })),
    [navigation, leagueId],
  );
  return (
    <ImportScreen
      title="Add earlier seasons"
      leagueId={leagueId}
      beforeYear={beforeYear}
      onContinue={openMatchManagers}
    />
  );
}
