import { zodResolver } from '@hookform/resolvers/zod';
import type { Platform } from '@rafters/contracts/linking';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { ErrorBanner } from '../../components/Feedback/Banner';
import { FormTextField } from '../../components/Input/FormTextField';
import { ScreenFooter } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { AppText } from '../../components/Text/AppText';
import { Icon } from '../../components/Text/Icon';
import { getErrorMessage } from '../../services/apiFailure';
import { useSignInToPlatformMutation } from '../../store/api/linkingApi';
import type { FormDefinition, FormValues } from './platformForms';
import { StepList } from './StepList';

const EMPTY_VALUES: FormValues = { query: '', espnS2: '', swid: '', username: '', password: '' };

export interface PlatformInput {
  query: string;
  signInId?: string;
}

interface PlatformFormProps {
  platform: Platform;
  form: FormDefinition;
  submitLabel: string;
  /** Runs after the sign-in, if the form has one. Its rejection is shown. */
  onSubmit(input: PlatformInput): Promise<void>;
  /** Shown above the fields. */
  children: ReactNode;
}

/** Typed text is kept when `form` changes. */
export function PlatformForm({
  platform,
  form,
  submitLabel,
  onSubmit,
  children,
}: PlatformFormProps): ReactElement {
  const [signInToPlatform] = useSignInToPlatformMutation();
  const [error, setError] = useState<unknown>();
  const { control, handleSubmit, clearErrors, formState } = useForm({
    resolver: zodResolver(form.schema),
    defaultValues: EMPTY_VALUES,
  });
  const hasOneField = form.fields.length === 1;

  useEffect(() => {
    clearErrors();
    setError(undefined);
  }, [clearErrors, platform, form.name]);

  const submitForm = handleSubmit(async ({ query = '', ...fields }) => {
    setError(undefined);
    try {
      const signIn =
        Object.keys(fields).length > 0 ? await signInToPlatform({ platform, fields }).unwrap() : null;
      await onSubmit({ query, signInId: signIn?.id });
    } catch (failure) {
      setError(failure);
    }
  });

  return (
    <>
      <ScrollContent>
        {children}
        {form.steps && <StepList {...form.steps} />}
        {form.fields.map(field => (
          <FormTextField
            key={field.name}
            control={control}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            onChangeText={() => setError(undefined)}
            onSubmitEditing={() => submitForm()}
            errorMessage={hasOneField ? getErrorMessage(error) : undefined}
            {...field}
          />
        ))}
        {form.privacyNote !== undefined && (
          <View className="flex-row items-center gap-2">
            <Icon icon={Lock} size={15} color="foregroundSecondary" />
            <AppText variant="caption" color="foregroundSecondary" className="flex-1">
              {form.privacyNote}
            </AppText>
          </View>
        )}
      </ScrollContent>
      <ScreenFooter>
        {!hasOneField && <ErrorBanner error={error} />}
        <Button label={submitLabel} onPress={submitForm} isLoading={formState.isSubmitting} />
      </ScreenFooter>
    </>
  );
}
