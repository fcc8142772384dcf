import type { StaticScreenProps } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useOpenLeague } from '../../navigation/useOpenLeague';
import { linkingApi } from '../../store/api/linkingApi';
import { ImportScreen } from './ImportScreen';

export function ImportProgressScreen({ route }: StaticScreenProps<{ leagueId: string }>): ReactElement {
  const { leagueId } = route.params;
  const openLeague = useOpenLeague();
  const league = linkingApi.endpoints.getImportProgress.useQueryState({ leagueId }).currentData?.league;
  const nextScreenName = league?.managerId ? 'LeagueHome' : 'ClaimTeam';
  const openNextScreen = useCallback(
    (importedSeasonCount: number) => openLeague(nextScreenName, { leagueId, importedSeasonCount }),
    [openLeague, nextScreenName, leagueId],
  );
  return <ImportScreen title="Link league" leagueId={leagueId} onContinue={openNextScreen} />;
}
