import type { League } from '@rafters/contracts/leagues';
import { toSearchKey } from '@rafters/contracts/text';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { Spinner } from '../../components/Feedback/Spinner';
import { SettingsRow } from '../../components/Layout/SettingsRow';
import { useServices } from '../../services/servicesContext';
import { useExportLeagueMutation } from '../../store/api/leaguesApi';
import { useResultToast } from '../../store/useResultToast';

export function ExportRow({ league }: { league: League }): ReactElement {
  const { sharing } = useServices();
  const showResult = useResultToast();
  const [exportLeague, { isLoading }] = useExportLeagueMutation();

  async function shareExport(): Promise<{ error?: unknown }> {
    try {
      const content = await exportLeague({ leagueId: league.id }).unwrap();
      await sharing.shareJsonFile(`${toSearchKey(league.name) || 'league'}.json`, content);
      return {};
    } catch (error) {
      return { error };
    }
  }

  if (isLoading)
    return (
      <SettingsRow icon={Download} label="Export league">
        <Spinner />
      </SettingsRow>
    );
  return (
    <SettingsRow
      icon={Download}
      label="Export league"
      detail="JSON"
      onPress={() => showResult(shareExport())}
    />
  );
}
