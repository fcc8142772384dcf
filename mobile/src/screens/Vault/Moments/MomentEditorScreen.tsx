import { zodResolver } from '@hookform/resolvers/zod';
import type { League } from '@rafters/contracts/leagues';
import { countCharacters } from '@rafters/contracts/text';
import type { Moment } from '@rafters/contracts/vault';
import { MOMENT_BODY_MAX_LENGTH, momentSchema, type MomentInput } from '@rafters/contracts/vaultEdits';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { range, uniq } from 'es-toolkit';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { ErrorBanner } from '../../../components/Feedback/Banner';
import { AttachmentPreview } from '../../../components/Image/AttachmentPreview';
import { usePickImage } from '../../../components/Image/usePickImage';
import { FormTextField } from '../../../components/Input/FormTextField';
import { Header } from '../../../components/Layout/Header';
import { Screen } from '../../../components/Layout/Screen';
import { ScrollContent } from '../../../components/Layout/ScrollContent';
import { DiscardChangesSheet } from '../../../components/Sheet/DiscardChangesSheet';
import { uploadImage } from '../../../store/api/imagesApi';
import { useCachedLeague } from '../../../store/api/leaguesApi';
import {
  useDeleteMomentMutation,
  useGetVaultQuery,
  useSaveMomentMutation,
} from '../../../store/api/vaultApi';
import { useAppDispatch } from '../../../store/hooks';
import { formatNumber } from '../../../utils/formatNumber';
import { findDefaultSeason } from '../../../utils/seasons';
import { DeleteButton } from '../DeleteButton';
import { SelectField } from '../SelectField';
import { describeMomentWeek } from './MomentCard';

const LAST_WEEK = 18;
const WEEK_OPTIONS = [...range(1, LAST_WEEK + 1), null].map(week => ({
  value: week,
  label: describeMomentWeek(week),
}));

/** A new moment starts at the week that was played last. */
function createBlankMoment(league: League | undefined): MomentInput {
  const season = findDefaultSeason(league?.seasons ?? []);
  return {
    title: '',
    body: '',
    year: season?.year ?? new Date().getFullYear(),
    week: season?.lastFinalWeek || null,
  };
}

export function MomentEditorScreen({
  route,
}: StaticScreenProps<{ leagueId: string; moment?: Moment }>): ReactElement {
  const { leagueId, moment } = route.params;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const pickImage = usePickImage();
  const league = useCachedLeague(leagueId);
  const banners = useGetVaultQuery({ leagueId }, { refetchOnMountOrArgChange: false }).data?.banners ?? [];
  const [saveMoment, save] = useSaveMomentMutation();
  const [deleteMoment, deletion] = useDeleteMomentMutation();
  const [failure, setFailure] = useState<unknown>();
  const savedImage = moment?.image ?? null;
  const [image, setImage] = useState(savedImage);
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(momentSchema),
    defaultValues: { ...createBlankMoment(league), ...moment },
  });
  const { year, week = null, body } = watch();
  const yearOptions = uniq([...banners.map(banner => banner.year), year]).map(value => ({
    value,
    label: String(value),
  }));
  const isFinished = save.isSuccess || deletion.isSuccess;

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const submitMoment = handleSubmit(async fields => {
    setFailure(undefined);
    try {
      const imageUrl = image === savedImage ? image?.url : await dispatch(uploadImage({ leagueId, image }));
      await saveMoment({ leagueId, momentId: moment?.id, ...fields, imageUrl }).unwrap();
    } catch (error) {
      setFailure(error);
    }
  });

  const header = (
    <Header title={moment ? 'Edit moment' : 'New moment'} subtitle={league?.name}>
      {moment && (
        <DeleteButton
          subject="moment"
          message="Its story and photo leave the Vault for everyone. This can't be undone."
          mutation={deletion}
          onConfirm={() => deleteMoment({ leagueId, momentId: moment.id })}
        />
      )}
    </Header>
  );
  const footer = (
    <>
      <ErrorBanner error={failure} />
      <Button label="Save moment" isLoading={formState.isSubmitting} onPress={submitMoment} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <FormTextField control={control} name="title" label="Title" placeholder="The Monday Night Miracle" />
        <View className="flex-row gap-3">
          <View className="flex-1">
            <SelectField
              label="Season"
              options={yearOptions}
              value={year}
              onChange={value => setValue('year', value, { shouldDirty: true })}
            />
          </View>
          <View className="flex-1">
            <SelectField
              label="Week"
              options={WEEK_OPTIONS}
              value={week}
              onChange={value => setValue('week', value, { shouldDirty: true })}
            />
          </View>
        </View>
        <FormTextField
          control={control}
          name="body"
          label="Story"
          placeholder="What happened, and who will never live it down?"
          hint={`${formatNumber(countCharacters(body))} of ${formatNumber(MOMENT_BODY_MAX_LENGTH)}`}
          multiline
          className="min-h-32"
        />
        {image ? (
          <AttachmentPreview image={image} onRemove={() => setImage(null)} />
        ) : (
          <Button
            variant="secondary"
            icon={ImagePlus}
            label="Add a photo"
            onPress={async () => setImage(await pickImage())}
          />
        )}
      </ScrollContent>
      <DiscardChangesSheet hasChanges={(formState.isDirty || image !== savedImage) && !isFinished} />
    </Screen>
  );
}
