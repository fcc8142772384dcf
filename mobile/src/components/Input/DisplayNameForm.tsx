import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema } from '@rafters/contracts/auth';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../../services/apiFailure';
import { useUpdateProfileMutation } from '../../store/api/accountApi';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../Button/Button';
import { FormTextField } from './FormTextField';

export function DisplayNameForm({
  submitLabel,
  onSaved,
}: {
  submitLabel: string;
  onSaved?: () => void;
}): ReactElement {
  const displayName = useAppSelector(state => state.session.user?.displayName ?? '');
  const [updateProfile, update] = useUpdateProfileMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName },
  });

  const submitName = handleSubmit(async profile => {
    const { error } = await updateProfile(profile);
    if (!error) onSaved?.();
  });

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        autoFocus={displayName === ''}
        onSubmitEditing={() => submitName()}
        errorMessage={getErrorMessage(update.error)}
      />
      <Button label={submitLabel} onPress={submitName} isLoading={update.isLoading} />
    </>
  );
}
