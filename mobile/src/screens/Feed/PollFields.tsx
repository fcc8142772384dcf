import { MAX_POLL_OPTION_COUNT, MIN_POLL_OPTION_COUNT, type PollDraft } from '@rafters/contracts/feed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { get, useFormState, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { SelectChip } from '../../components/Input/SelectChip';
import { TextField } from '../../components/Input/TextField';
import { Card } from '../../components/Layout/Card';
import type { SelectOption } from '../../components/Sheet/OptionSheet';
import { AppText } from '../../components/Text/AppText';
import { InlineIconButton } from '../../components/Thread/InlineIconButton';
import type { PostFormValues } from './postForm';

const DURATION_OPTIONS: SelectOption<number | null>[] = [
  { value: null, label: 'Stays open' },
  { value: 1, label: 'Closes in 1 hour' },
  { value: 6, label: 'Closes in 6 hours' },
  { value: 24, label: 'Closes in 1 day' },
  { value: 3 * 24, label: 'Closes in 3 days' },
  { value: 7 * 24, label: 'Closes in 1 week' },
];

interface PollFieldsProps {
  control: Control<PostFormValues>;
  poll: PollDraft;
  /** Receives null when the poll is removed. */
  onChange: (poll: PollDraft | null) => void;
}

export function PollFields({ control, poll, onChange }: PollFieldsProps): ReactElement {
  const { options, durationHours = null } = poll;
  const { errors } = useFormState({ control });
  const getOptionError = (index: number): string | undefined =>
    get(errors, `poll.options.${index}.message`) ??
    (index === options.findIndex(option => !option.trim()) ? get(errors, 'poll.options.message') : undefined);
  const changeOptions = (newOptions: string[]): void => onChange({ ...poll, options: newOptions });

  return (
    <Card>
      <View className="-my-3 flex-row items-center justify-between">
        <AppText role="heading" variant="label" color="primaryText">
          Poll
        </AppText>
        <InlineIconButton icon={X} label="Remove poll" onPress={() => onChange(null)} />
      </View>
      {options.map((option, index) => (
        <View key={index} className="flex-row">
          <View className="flex-1">
            <TextField
              label={`Option ${index + 1}`}
              isLabelInline
              value={option}
              errorMessage={getOptionError(index)}
              onChangeText={text =>
                changeOptions(options.map((other, otherIndex) => (otherIndex === index ? text : other)))
              }
            />
          </View>
          {options.length > MIN_POLL_OPTION_COUNT && (
            <View className="-ml-3 pt-0.5">
              <InlineIconButton
                icon={CircleMinus}
                label={`Remove option ${index + 1}`}
                onPress={() => changeOptions(options.filter((_, otherIndex) => otherIndex !== index))}
              />
            </View>
          )}
        </View>
      ))}
      <View className="-my-1 flex-row flex-wrap items-center justify-between">
        {options.length < MAX_POLL_OPTION_COUNT && (
          <Button
            size="small"
            variant="secondary"
            icon={Plus}
            label="Add option"
            onPress={() => changeOptions([...options, ''])}
          />
        )}
        <SelectChip
          title="Closing time"
          options={DURATION_OPTIONS}
          value={durationHours}
          onChange={hours => onChange({ ...poll, durationHours: hours })}
        />
      </View>
    </Card>
  );
}
