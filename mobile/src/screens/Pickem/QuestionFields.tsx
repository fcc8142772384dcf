import { AUTOMATIC_KINDS, AUTOMATIC_PROMPTS, MAX_CUSTOM_QUESTION_COUNT } from '@rafters/contracts/contests';
import { xor } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useController, useFieldArray, type FieldError } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Banner } from '../../components/Feedback/Banner';
import { FormTextField } from '../../components/Input/FormTextField';
import { TextField } from '../../components/Input/TextField';
import { Card } from '../../components/Layout/Card';
import { SectionLabel } from '../../components/Text/SectionLabel';
import type { ContestControl } from './contestValues';
import { OptionList } from './OptionList';

const AUTOMATIC_OPTIONS = AUTOMATIC_KINDS.map(kind => ({ value: kind, label: AUTOMATIC_PROMPTS[kind] }));

interface CustomQuestionProps {
  control: ContestControl;
  index: number;
  onRemove: () => void;
}

function CustomQuestionFields({ control, index, onRemove }: CustomQuestionProps): ReactElement {
  const { field, fieldState } = useController({ control, name: `customQuestions.${index}.options` });
  // The error is a sparse array if single lines are invalid.
  const [optionsError]: (FieldError | undefined)[] = [fieldState.error].flat();

  return (
    <Card>
      <FormTextField
        control={control}
        name={`customQuestions.${index}.prompt`}
        label={`Question ${index + 1}`}
        placeholder="Who makes the most trades?"
      />
      <TextField
        label={`Answers to question ${index + 1}`}
        hint="One per line. Leave it empty to choose among the league's teams."
        multiline
        className="min-h-24"
        value={field.value?.join('\n')}
        onChangeText={text => field.onChange(text.split('\n'))}
        errorMessage={optionsError?.message}
      />
      <View className="items-start">
        <Button
          size="small"
          variant="secondary"
          icon={Trash}
          label={`Remove question ${index + 1}`}
          onPress={onRemove}
        />
      </View>
    </Card>
  );
}

export function QuestionFields({ control }: { control: ContestControl }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'automaticKinds' });
  const { fields: customQuestions, append, remove } = useFieldArray({ control, name: 'customQuestions' });
  const automaticKinds = field.value ?? [];

  return (
    <>
      <SectionLabel>Settled automatically</SectionLabel>
      <OptionList
        role="checkbox"
        options={AUTOMATIC_OPTIONS}
        checkedValues={automaticKinds}
        onPress={kind => field.onChange(xor(automaticKinds, [kind]))}
      />
      {fieldState.error?.message && customQuestions.length === 0 ? (
        <Banner tone="negative" message={fieldState.error.message} />
      ) : null}
      <SectionLabel>Settled by you</SectionLabel>
      {customQuestions.map(({ id }, index) => (
        <CustomQuestionFields key={id} control={control} index={index} onRemove={() => remove(index)} />
      ))}
      {customQuestions.length < MAX_CUSTOM_QUESTION_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label="Add a question"
          onPress={() => append({ prompt: '', options: [] })}
        />
      )}
    </>
  );
}
