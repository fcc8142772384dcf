import type { ReactElement } from 'react';
import { AppText } from './AppText';

/** The heading above a card or a group of cards. */
export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="label" color="foregroundMuted" numberOfLines={1} className="pt-2">
      {children}
    </AppText>
  );
}
