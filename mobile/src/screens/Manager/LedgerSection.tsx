import type { TradeBasis } from '@rafters/contracts/trades';
import { FlashList } from '@shopify/flash-list';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { SegmentedControl } from '../../components/Input/SegmentedControl';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { GradeExplanationLink } from '../../components/Trade/GradeExplanationLink';
import { listLedgerStats, sortLedger } from './ledger';
import { LedgerRow } from './LedgerRow';
import { ManagerCard } from './ManagerCard';
import type { SectionProps } from './sectionProps';

const BASIS_LABELS = ['Value now', 'At the time', 'Points since'] as const;
type BasisLabel = (typeof BASIS_LABELS)[number];

const BASES: Record<BasisLabel, TradeBasis> = {
  'Value now': 'valueNow',
  'At the time': 'valueAtTrade',
  'Points since': 'pointsSince',
};

export function LedgerSection({ leagueId, profile, refreshControl }: SectionProps): ReactElement {
  const [basisLabel, setBasisLabel] = useState<BasisLabel>('Value now');
  const basis = BASES[basisLabel];
  const entries = sortLedger(profile.ledger, basis);
  const managerCard = <ManagerCard profile={profile} stats={listLedgerStats(entries, basis)} />;

  if (entries.length === 0) {
    return (
      <ScrollContent refreshControl={refreshControl}>
        {managerCard}
        <EmptyState
          icon={ArrowLeftRight}
          title="No trades on record"
          message="This manager's trades will be ranked here."
        />
      </ScrollContent>
    );
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={entry => entry.tradeId}
      renderItem={({ item, index }) => (
        <LedgerRow
          leagueId={leagueId}
          entry={item}
          basis={basis}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
        />
      )}
      ListHeaderComponent={
        <View className="gap-3 px-4 py-3">
          {managerCard}
          <SegmentedControl labels={BASIS_LABELS} value={basisLabel} onChange={setBasisLabel} />
        </View>
      }
      ListFooterComponent={<GradeExplanationLink />}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
    />
  );
}
