import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_POST_LENGTH, type PollDraft } from '@rafters/contracts/feed';
import { countCharacters } from '@rafters/contracts/text';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import ImageIcon from 'lucide-react-native/icons/image';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { AttachmentPreview } from '../../components/Image/AttachmentPreview';
import { usePickImage } from '../../components/Image/usePickImage';
import { FormTextField } from '../../components/Input/FormTextField';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { DiscardChangesSheet } from '../../components/Sheet/DiscardChangesSheet';
import { useCachedLeague } from '../../store/api/leaguesApi';
import { useAppDispatch } from '../../store/hooks';
import { postSender } from '../../store/queue/feedSenders';
import { discardWrite, enqueueWrite, useQueuedWrites } from '../../store/queue/queue';
import { formatNumber } from '../../utils/formatNumber';
import { PollFields } from './PollFields';
import { postFormSchema, type PostFormValues } from './postForm';

const EMPTY_POST: PostFormValues = { body: '', poll: null, image: null };
const EMPTY_POLL: PollDraft = { options: ['', ''], durationHours: null };

/** With `clientId`, it edits that refused post from the queue. */
export function PostEditorScreen({
  route,
}: StaticScreenProps<{ leagueId: string; clientId?: string }>): ReactElement {
  const { leagueId, clientId } = route.params;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const pickImage = usePickImage();
  const league = useCachedLeague(leagueId);
  const refusedWrite = useQueuedWrites(postSender, leagueId).find(write => write.clientId === clientId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(postFormSchema),
    defaultValues: refusedWrite ? { ...refusedWrite.payload, image: refusedWrite.image } : EMPTY_POST,
  });
  const body = useWatch({ control, name: 'body' });
  const { field: poll } = useController({ control, name: 'poll' });
  const { field: image } = useController({ control, name: 'image' });

  const { isDirty, isSubmitting, isSubmitSuccessful } = formState;
  // The screen closes after the render in which DiscardChangesSheet stops guarding it.
  useEffect(() => {
    if (isSubmitSuccessful) navigation.goBack();
  }, [isSubmitSuccessful, navigation]);

  const submitPost = handleSubmit(({ image: attachedImage, ...fields }) => {
    void dispatch(enqueueWrite(postSender, leagueId, fields, attachedImage));
    if (clientId) void dispatch(discardWrite(clientId));
  });

  return (
    <Screen
      header={<Header title={clientId ? 'Edit post' : 'New post'} subtitle={league?.name} />}
      footer={<Button label="Post" onPress={submitPost} isLoading={isSubmitting || isSubmitSuccessful} />}
    >
      <ScrollContent>
        <FormTextField
          control={control}
          name="body"
          label={poll.value ? 'Your question' : 'Your post'}
          placeholder={poll.value ? 'What should the league decide?' : 'Say something to the league'}
          hint={`${formatNumber(countCharacters(body.trim()))} of ${formatNumber(MAX_POST_LENGTH)} characters`}
          multiline
          autoFocus
          className={poll.value ? 'max-h-56 min-h-20' : 'max-h-56 min-h-36'}
        />
        {image.value && <AttachmentPreview image={image.value} onRemove={() => image.onChange(null)} />}
        {poll.value && <PollFields control={control} poll={poll.value} onChange={poll.onChange} />}
        <View className="flex-row flex-wrap gap-2">
          {!image.value && (
            <Button
              size="small"
              variant="secondary"
              icon={ImageIcon}
              label="Add photo"
              onPress={() => pickImage().then(image.onChange)}
            />
          )}
          {!poll.value && (
            <Button
              size="small"
              variant="secondary"
              icon={ChartBar}
              label="Add poll"
              onPress={() => poll.onChange(EMPTY_POLL)}
            />
          )}
        </View>
      </ScrollContent>
      <DiscardChangesSheet hasChanges={isDirty && !isSubmitSuccessful} />
    </Screen>
  );
}
