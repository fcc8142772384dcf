import type { SurvivorEntry } from '@rafters/contracts/picks';
import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Card } from '../../components/Layout/Card';
import { AppText } from '../../components/Text/AppText';
import { useViewerId } from '../../store/hooks';
import { joinDetails } from '../../utils/formatText';
import { CardHeading } from './CardHeading';
import { SurvivorPickBadge } from './SurvivorPickBadge';
import { describeEntry, formatRemainingCount } from './survivorStatus';

export function useOwnEntry(entries: SurvivorEntry[]): SurvivorEntry | undefined {
  const ownUserId = useViewerId();
  return entries.find(entry => entry.userId === ownUserId);
}

/** The viewer's picks so far, scrolled to the latest. It renders nothing before the first pick. */
export function SurvivorRunCard({ entries }: { entries: SurvivorEntry[] }): ReactElement | null {
  const scrollView = useRef<ScrollView>(null);
  const entry = useOwnEntry(entries);
  if (!entry?.picks.length) return null;

  const { text, color } = describeEntry(entry);
  const status = {
    color,
    text: joinDetails(text, entry.status === 'alive' && `${formatRemainingCount(entries)} left`),
  };
  const scrollToLatest = (): void => scrollView.current?.scrollToEnd({ animated: false });
  return (
    <Card>
      <CardHeading label="Your survivor run" status={status} />
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={scrollToLatest}
        onContentSizeChange={scrollToLatest}
        className="-mx-4 -mt-1.5"
        contentContainerClassName="gap-2 px-4 pt-1.5"
      >
        {entry.picks.map(pick => (
          <View key={pick.week} className="items-center gap-1">
            <SurvivorPickBadge pick={pick} size={40} />
            <AppText aria-hidden variant="caption" color="foregroundSecondary">
              W{pick.week}
            </AppText>
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}
