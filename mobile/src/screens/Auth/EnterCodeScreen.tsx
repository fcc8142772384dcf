import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@rafters/contracts/auth';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { ErrorBanner } from '../../components/Feedback/Banner';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { AppText } from '../../components/Text/AppText';
import { useVerifyCodeMutation } from '../../store/api/accountApi';
import { useAppDispatch } from '../../store/hooks';
import { startSession } from '../../store/session';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';

export function EnterCodeScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const [verifyCode, verification] = useVerifyCodeMutation();

  async function submitCode(completeCode: string): Promise<void> {
    const { data: session } = await verifyCode({ email, code: completeCode });
    if (session) await dispatch(startSession(session));
  }

  function changeCode(newCode: string): void {
    if (newCode === code) return;
    setCode(newCode);
    verification.reset();
    if (newCode.length === SIGN_IN_CODE_LENGTH) void submitCode(newCode);
  }

  return (
    <Screen header={<Header title="Check your e-mail" />}>
      <ScrollContent>
        <AppText color="foregroundSecondary" className="pb-2">
          {`Enter the ${SIGN_IN_CODE_LENGTH}-digit code we sent to `}
          <AppText variant="bodyStrong">{email}</AppText>
          {`. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
        </AppText>
        <CodeInput code={code} hasError={verification.isError} onChange={changeCode} />
        <ErrorBanner error={verification.error} />
        <Button
          label={verification.isError ? 'Try again' : 'Sign in'}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={verification.isLoading || verification.isSuccess}
          onPress={() => submitCode(code)}
        />
        <ResendButton email={email} onSent={() => changeCode('')} />
      </ScrollContent>
    </Screen>
  );
}
