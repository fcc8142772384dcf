import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { Banner } from '../../components/Feedback/Banner';
import { AppText } from '../../components/Text/AppText';
import { useListSocialProvidersQuery } from '../../store/api/socialLoginApi';
import { ProviderButton } from './ProviderButton';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useSocialSignIn } from './useSocialSignIn';

/** The providers that the server has configured. They are hidden while the e-mail field needs the space above the keyboard. */
export function SocialSignIn(): ReactElement | null {
  const providers = useListSocialProvidersQuery().data?.items ?? [];
  const { loadingProvider, failure, beginSignIn } = useSocialSignIn();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible) return null;

  return (
    <>
      {failure && (
        <Banner tone="negative" message={failure.message}>
          <Button
            label="Try again"
            size="small"
            variant="secondary"
            onPress={() => beginSignIn(failure.provider)}
          />
        </Banner>
      )}
      {!failure && providers.length > 0 && (
        <AppText variant="caption" color="foregroundSecondary" className="text-center">
          or
        </AppText>
      )}
      {providers.map(provider => (
        <ProviderButton
          key={provider}
          provider={provider}
          isLoading={provider === loadingProvider}
          isDisabled={loadingProvider !== undefined}
          onPress={() => beginSignIn(provider)}
        />
      ))}
    </>
  );
}
