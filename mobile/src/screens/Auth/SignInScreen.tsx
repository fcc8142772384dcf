import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema, SIGN_IN_CODE_LENGTH } from '@rafters/contracts/auth';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Glow } from '../../components/Artwork/Glow';
import { Button } from '../../components/Button/Button';
import { FormTextField } from '../../components/Input/FormTextField';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { AppText } from '../../components/Text/AppText';
import { getErrorMessage } from '../../services/apiFailure';
import { useRequestCodeMutation } from '../../store/api/accountApi';
import { SignInArtwork } from './SignInArtwork';
import { SocialSignIn } from './SocialSignIn';

const BACKDROP = (
  <>
    <Glow centerX={0.55} centerY={0.12} radiusX={0.95} radiusY={0.46} opacity={0.45} />
    <Glow centerX={0} centerY={1} radiusX={0.8} radiusY={0.28} opacity={0.16} color="positionQB" />
  </>
);

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const [requestCode, request] = useRequestCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: '' },
  });

  const submitEmail = handleSubmit(async ({ email }) => {
    const { error } = await requestCode({ email });
    if (!error) navigation.navigate('EnterCode', { email });
  });

  const form = (
    <>
      <FormTextField
        control={control}
        name="email"
        label="E-mail address"
        isLabelInline
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={request.reset}
        onSubmitEditing={() => submitEmail()}
        errorMessage={getErrorMessage(request.error)}
      />
      <Button
        label={request.isError ? 'Try again' : 'Send me a code'}
        onPress={submitEmail}
        isLoading={request.isLoading}
      />
      <SocialSignIn />
      <AppText variant="caption" color="foregroundSecondary" className="py-1 text-center">
        {`No password. We e-mail you a ${SIGN_IN_CODE_LENGTH}-digit code.`}
      </AppText>
    </>
  );

  return (
    <Screen backdrop={BACKDROP} footer={form}>
      <ScrollContent>
        <SignInArtwork />
      </ScrollContent>
    </Screen>
  );
}
