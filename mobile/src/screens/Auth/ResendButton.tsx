import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { ErrorBanner } from '../../components/Feedback/Banner';
import { useRequestCodeMutation } from '../../store/api/accountApi';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/slices/toastSlice';
import { useNow } from '../../utils/useNow';

const RESEND_DELAY_SECONDS = 30;

export function ResendButton({ email, onSent }: { email: string; onSent: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const [requestCode, request] = useRequestCodeMutation();
  const remainingSeconds = RESEND_DELAY_SECONDS - differenceInSeconds(now, sentAt);

  async function resendCode(): Promise<void> {
    const { error } = await requestCode({ email });
    if (error) return;
    setSentAt(new Date());
    dispatch(toastShown({ tone: 'positive', message: 'A new code is on its way.' }));
    onSent();
  }

  return (
    <>
      <ErrorBanner error={request.error} />
      <Button
        variant="secondary"
        label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
        isDisabled={remainingSeconds > 0}
        isLoading={request.isLoading}
        onPress={resendCode}
      />
    </>
  );
}
