import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../Text/AppText';
import { Icon } from '../Text/Icon';
import { Row } from './Row';

interface SettingsRowProps {
  icon: LucideIcon;
  label: string;
  /** The current value or state, on the right. */
  detail?: string;
  isDestructive?: boolean;
  onPress?: () => void;
  /** A control on the right, such as a switch. It replaces the chevron. */
  children?: ReactNode;
}

export function SettingsRow({
  icon,
  label,
  detail,
  isDestructive,
  onPress,
  children,
}: SettingsRowProps): ReactElement {
  return (
    <Row onPress={onPress}>
      <Icon icon={icon} color={isDestructive ? 'negative' : 'primaryText'} />
      <AppText variant="row" color={isDestructive ? 'negative' : 'foreground'} className="grow">
        {label}
      </AppText>
      {detail ? (
        <AppText variant="caption" color="foregroundSecondary" numberOfLines={1} className="shrink">
          {detail}
        </AppText>
      ) : null}
      {children ?? (onPress && <Icon icon={ChevronRight} size={18} color="foregroundMuted" />)}
    </Row>
  );
}
