import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SummaryCard } from '../../components/Layout/Card';
import { AppText } from '../../components/Text/AppText';

interface BoardSummaryProps {
  label: string;
  headline: string;
  /** A `SummaryFigure` or a `Countdown`, on the right. */
  figure?: ReactNode;
  note?: string;
  children?: ReactNode;
}

export function BoardSummary({ label, headline, figure, note, children }: BoardSummaryProps): ReactElement {
  return (
    <SummaryCard>
      <View className="flex-row items-end gap-3">
        <View className="flex-1 gap-0.5">
          <AppText variant="label" color="highlightText" numberOfLines={1}>
            {label}
          </AppText>
          <AppText
            role="heading"
            variant="figureLarge"
            numberOfLines={1}
            adjustsFontSizeToFit
            className="uppercase"
          >
            {headline}
          </AppText>
        </View>
        {figure}
      </View>
      {note ? (
        <AppText variant="caption" color="foregroundSecondary" aria-live="polite" className="-mt-2">
          {note}
        </AppText>
      ) : null}
      {children}
    </SummaryCard>
  );
}

export function SummaryFigure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} className="items-end">
      <AppText variant="caption" color="foregroundSecondary">
        {label}
      </AppText>
      <AppText variant="figureLarge">{value}</AppText>
    </View>
  );
}
