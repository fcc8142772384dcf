import type { ImportedSeason } from '@rafters/contracts/vault';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar/Avatar';
import { Button } from '../../../components/Button/Button';
import { ErrorBanner } from '../../../components/Feedback/Banner';
import { Header } from '../../../components/Layout/Header';
import { Screen } from '../../../components/Layout/Screen';
import { ScrollContent } from '../../../components/Layout/ScrollContent';
import type { SelectOption } from '../../../components/Sheet/OptionSheet';
import { useOverrideChampionMutation, useRestoreChampionMutation } from '../../../store/api/vaultApi';
import { SeasonBannerArtwork } from '../SeasonBannerArtwork';
import { SelectField } from '../SelectField';
import { getSeasonBanner } from './seasonFinalists';

export function ChampionEditorScreen({
  route,
}: StaticScreenProps<{ leagueId: string; season: ImportedSeason }>): ReactElement {
  const { leagueId, season } = route.params;
  const { year } = season;
  const navigation = useNavigation();
  const [championTeamId, setChampionTeamId] = useState(season.championTeamId);
  const [runnerUpTeamId, setRunnerUpTeamId] = useState(season.runnerUpTeamId);
  const [overrideChampion, override] = useOverrideChampionMutation();
  const [restoreChampion, restoration] = useRestoreChampionMutation();
  const teamOptions = season.standings.map((team): SelectOption<string | null> => ({
    value: team.teamId,
    label: team.name,
    leading: <Avatar subject={team} size={30} />,
  }));

  /** Choosing the runner-up swaps the two. */
  function chooseChampion(teamId: string | null): void {
    if (teamId === runnerUpTeamId) setRunnerUpTeamId(championTeamId);
    setChampionTeamId(teamId);
  }

  async function closeOnSuccess(mutation: PromiseLike<{ error?: unknown }>): Promise<void> {
    if (!(await mutation).error) navigation.goBack();
  }

  const footer = (
    <>
      <ErrorBanner error={override.error ?? restoration.error} />
      <Button
        label="Save champion"
        isDisabled={
          (championTeamId === season.championTeamId && runnerUpTeamId === season.runnerUpTeamId) ||
          !championTeamId
        }
        isLoading={override.isLoading}
        onPress={() =>
          championTeamId &&
          closeOnSuccess(overrideChampion({ leagueId, year, championTeamId, runnerUpTeamId }))
        }
      />
      {season.isChampionOverridden && (
        <Button
          variant="plain"
          label="Use the platform's result"
          isLoading={restoration.isLoading}
          onPress={() => closeOnSuccess(restoreChampion({ leagueId, year }))}
        />
      )}
    </>
  );

  return (
    <Screen
      header={<Header title={`${year} champion`} subtitle="Your choice survives every sync" />}
      footer={footer}
    >
      <ScrollContent>
        <View className="items-center">
          <SeasonBannerArtwork banner={getSeasonBanner({ ...season, championTeamId })} width={120} />
        </View>
        <SelectField
          label="Champion"
          options={teamOptions}
          value={championTeamId}
          onChange={chooseChampion}
        />
        <SelectField
          label="Runner-up"
          options={[
            ...teamOptions.filter(option => option.value !== championTeamId),
            { value: null, label: 'Unknown' },
          ]}
          value={runnerUpTeamId}
          onChange={setRunnerUpTeamId}
        />
      </ScrollContent>
    </Screen>
  );
}
