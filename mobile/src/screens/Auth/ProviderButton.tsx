import { SOCIAL_PROVIDER_NAMES, type SocialProvider } from '@rafters/contracts/socialLogin';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Touchable } from '../../components/Button/Touchable';
import { Spinner } from '../../components/Feedback/Spinner';
import { AppText } from '../../components/Text/AppText';
import { useScheme } from '../../theme/ThemeScope';
import { ProviderLogo } from './ProviderLogo';

interface ProviderButtonProps {
  provider: SocialProvider;
  isLoading: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** Both providers' branding rules require their logo on a black or white button, so this is not a `Button`. */
export function ProviderButton({
  provider,
  isLoading,
  isDisabled,
  onPress,
}: ProviderButtonProps): ReactElement {
  const label = `Continue with ${SOCIAL_PROVIDER_NAMES[provider]}`;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      haptic="impact"
      onPress={onPress}
      className={clsx(
        'min-h-[52px] flex-row items-center justify-center gap-2.5 rounded-full border border-outlineEmphasis px-6',
        useScheme() === 'dark' ? 'bg-backdrop' : 'bg-card',
      )}
    >
      {isLoading ? <Spinner color="foreground" /> : <ProviderLogo provider={provider} />}
      <AppText variant="bodyStrong" numberOfLines={1} className="shrink">
        {label}
      </AppText>
    </Touchable>
  );
}
