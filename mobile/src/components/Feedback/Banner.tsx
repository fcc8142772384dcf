import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../services/apiFailure';
import type { ColorToken } from '../../theme/colors';
import { AppText } from '../Text/AppText';
import { Icon } from '../Text/Icon';

const TONES = {
  neutral: { className: 'border-outline bg-cardRaised', color: 'foregroundSecondary', icon: Info },
  positive: { className: 'border-positiveOutline bg-positiveTint', color: 'positive', icon: CircleCheck },
  highlight: { className: 'border-highlightOutline bg-highlightTint', color: 'highlightText', icon: Clock },
  negative: { className: 'border-negativeOutline bg-negativeTint', color: 'negative', icon: CircleAlert },
} satisfies Record<string, { className: string; color: ColorToken; icon: LucideIcon }>;

interface BannerProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  /** Shown on the right; usually a small button. */
  children?: ReactNode;
}

export function Banner({ message, tone = 'neutral', icon, children }: BannerProps): ReactElement {
  const { className, color, icon: defaultIcon } = TONES[tone];
  return (
    <View
      className={clsx('min-h-11 flex-row items-center gap-2.5 rounded-control border px-3 py-2', className)}
    >
      <Icon icon={icon ?? defaultIcon} size={18} color={color} />
      <AppText
        role={tone === 'negative' ? 'alert' : undefined}
        aria-live="polite"
        variant="control"
        color={color}
        className="flex-1"
      >
        {message}
      </AppText>
      {children}
    </View>
  );
}

/** Shows the `error` of a mutation inline, or nothing. */
export function ErrorBanner({ error }: { error: unknown }): ReactElement | null {
  const message = getErrorMessage(error);
  return message ? <Banner tone="negative" message={message} /> : null;
}
