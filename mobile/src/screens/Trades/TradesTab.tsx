import type { League } from '@rafters/contracts/leagues';
import type { TransactionFilters } from '@rafters/contracts/trades';
import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { SegmentedControl } from '../../components/Input/SegmentedControl';
import { GradeExplanationLink } from '../../components/Trade/GradeExplanationLink';
import { MoveList } from './MoveList';
import { TradeList } from './TradeList';
import { TransactionFilterRow } from './TransactionFilterRow';

const SECTION_NAMES = ['Trades', 'Waivers'] as const;

export function TradesTab({ league }: { league: League }): ReactElement {
  const navigation = useNavigation();
  const [sectionName, setSectionName] = useState<(typeof SECTION_NAMES)[number]>('Trades');
  const [filters, setFilters] = useState<TransactionFilters>({});
  const List = sectionName === 'Trades' ? TradeList : MoveList;

  return (
    <>
      <View className="flex-row items-center gap-2.5 px-4 pt-3">
        <SegmentedControl
          labels={SECTION_NAMES}
          value={sectionName}
          onChange={setSectionName}
          className="flex-1"
        />
        <Button
          label="Calculator"
          icon={Scale}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('TradeCalculator', { leagueId: league.id })}
        />
      </View>
      <TransactionFilterRow league={league} filters={filters} onChange={setFilters}>
        {sectionName === 'Trades' && <GradeExplanationLink title="Grades" />}
      </TransactionFilterRow>
      {/* The key resets the scroll position when a filter changes. */}
      <List
        key={JSON.stringify(filters)}
        league={league}
        filters={filters}
        onClearFilters={() => setFilters({})}
      />
    </>
  );
}
