import { zodResolver } from '@hookform/resolvers/zod';
import {
  contestRequestSchema,
  MATCHUP_SOURCES,
  type ContestInput,
  type ContestRequest,
} from '@rafters/contracts/contests';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../components/Button/Button';
import { Banner, ErrorBanner } from '../../components/Feedback/Banner';
import { ListCard } from '../../components/Layout/Card';
import { ScreenFooter } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { SettingsRow } from '../../components/Layout/SettingsRow';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { DiscardChangesSheet } from '../../components/Sheet/DiscardChangesSheet';
import { SectionLabel } from '../../components/Text/SectionLabel';
import { useDeleteContestMutation, useSaveContestMutation } from '../../store/api/pickemApi';
import { SOURCE_TEXTS } from './contestTexts';
import type { ContestControl } from './contestValues';
import { OptionList } from './OptionList';
import { QuestionFields } from './QuestionFields';

const SOURCE_OPTIONS = MATCHUP_SOURCES.map(source => ({ value: source, ...SOURCE_TEXTS[source] }));

function SourceField({ control }: { control: ContestControl }): ReactElement {
  const { field } = useController({ control, name: 'matchupSource' });
  return (
    <>
      <SectionLabel>What to pick</SectionLabel>
      <OptionList
        role="radio"
        options={SOURCE_OPTIONS}
        checkedValues={[field.value]}
        onPress={field.onChange}
      />
    </>
  );
}

interface ContestFormProps {
  leagueId: string;
  /** Undefined for a new contest. */
  contestId?: string;
  defaultValues: ContestInput;
  /** The content above the fields of the contest's type. */
  children: (control: ContestControl) => ReactNode;
}

export function ContestForm({
  leagueId,
  contestId,
  defaultValues,
  children,
}: ContestFormProps): ReactElement {
  const navigation = useNavigation();
  const [saveContest, save] = useSaveContestMutation();
  const [deleteContest, deletion] = useDeleteContestMutation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { control, watch, handleSubmit, getFieldState, formState } = useForm<
    ContestInput,
    unknown,
    ContestRequest
  >({
    resolver: zodResolver(contestRequestSchema),
    defaultValues,
  });
  const type = watch('type');
  const questionsError = type === 'season' && getFieldState('customQuestions', formState).error;
  const isFinished = save.isSuccess || deletion.isSuccess;

  // Leaving waits for the render in which `DiscardChangesSheet` stops guarding the screen.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return (
    <>
      <ScrollContent>
        {children(control)}
        {type === 'weekly' && <SourceField control={control} />}
        {type === 'season' && <QuestionFields control={control} />}
        {contestId ? (
          <ListCard>
            <SettingsRow
              icon={Trash}
              label="Delete contest"
              isDestructive
              onPress={() => setIsConfirmingDeletion(true)}
            />
          </ListCard>
        ) : null}
      </ScrollContent>
      <ScreenFooter>
        {questionsError && (
          <Banner
            tone="negative"
            message={(questionsError.root ?? questionsError).message ?? 'Check the questions above.'}
          />
        )}
        <ErrorBanner error={save.error} />
        <Button
          label={contestId ? 'Save' : 'Start contest'}
          isDisabled={contestId !== undefined && !formState.isDirty}
          isLoading={save.isLoading}
          onPress={handleSubmit(contest => saveContest({ leagueId, contestId, contest }))}
        />
      </ScreenFooter>
      <DiscardChangesSheet hasChanges={formState.isDirty && !isFinished} />
      {contestId ? (
        <ConfirmSheet
          title="Delete this contest?"
          message="Every pick made so far is deleted with it. This can't be undone."
          action={{
            label: 'Delete',
            isLoading: deletion.isLoading,
            onPress: () => deleteContest({ leagueId, contestId }),
          }}
          error={deletion.error}
          isOpen={isConfirmingDeletion && !isFinished}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      ) : null}
    </>
  );
}
