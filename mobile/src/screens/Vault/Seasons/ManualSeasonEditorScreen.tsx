import { zodResolver } from '@hookform/resolvers/zod';
import type { ManualSeason } from '@rafters/contracts/vault';
import { manualSeasonSchema, type ManualSeasonFields } from '@rafters/contracts/vaultEdits';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button/Button';
import { ErrorBanner } from '../../../components/Feedback/Banner';
import { FormTextField } from '../../../components/Input/FormTextField';
import { Header } from '../../../components/Layout/Header';
import { Screen } from '../../../components/Layout/Screen';
import { ScrollContent } from '../../../components/Layout/ScrollContent';
import { DiscardChangesSheet } from '../../../components/Sheet/DiscardChangesSheet';
import { useCachedLeague } from '../../../store/api/leaguesApi';
import { useDeleteManualSeasonMutation, useSaveManualSeasonMutation } from '../../../store/api/vaultApi';
import { DeleteButton } from '../DeleteButton';
import { HolderField } from './HolderField';
import { BLANK_HOLDER, ManualRecordFields } from './ManualRecordFields';

function toFields(season: ManualSeason | undefined): ManualSeasonFields {
  if (!season) return { year: '', champion: BLANK_HOLDER, runnerUp: BLANK_HOLDER, records: [] };
  const records = season.records.map(record => ({ ...record, value: String(record.value) }));
  return { ...season, year: String(season.year), records };
}

export function ManualSeasonEditorScreen({
  route,
}: StaticScreenProps<{ leagueId: string; season?: ManualSeason }>): ReactElement {
  const { leagueId, season } = route.params;
  const { dispatch } = useNavigation();
  const managers = useCachedLeague(leagueId)?.managers ?? [];
  const [saveSeason, save] = useSaveManualSeasonMutation();
  const [deleteSeason, deletion] = useDeleteManualSeasonMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(manualSeasonSchema),
    defaultValues: toFields(season),
  });
  const isFinished = save.isSuccess || deletion.isSuccess;

  // The season's own screen is skipped, because its year may have changed or been deleted.
  useEffect(() => {
    if (isFinished) dispatch(StackActions.popTo('LeagueHome', { leagueId, tabName: 'Vault' }));
  }, [dispatch, isFinished, leagueId]);

  const header = (
    <Header
      title={season ? `Edit ${season.year}` : 'Add a past season'}
      subtitle="For a year that no platform has"
    >
      {season && (
        <DeleteButton
          subject="season"
          message="Its banner, title and records leave the Vault. This can't be undone."
          mutation={deletion}
          onConfirm={() => deleteSeason({ leagueId, year: season.year })}
        />
      )}
    </Header>
  );
  const footer = (
    <>
      <ErrorBanner error={save.error} />
      <Button
        label="Save season"
        isLoading={save.isLoading}
        onPress={handleSubmit(fields => saveSeason({ leagueId, savedYear: season?.year, ...fields }))}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <FormTextField
          control={control}
          name="year"
          label="Year"
          inputMode="numeric"
          hint="The year in which the season kicked off."
        />
        <HolderField control={control} name="champion" label="Champion" managers={managers} />
        <HolderField control={control} name="runnerUp" label="Runner-up" managers={managers} />
        <ManualRecordFields control={control} managers={managers} />
      </ScrollContent>
      <DiscardChangesSheet hasChanges={formState.isDirty && !isFinished} />
    </Screen>
  );
}
