import type { League } from '@rafters/contracts/leagues';
import { useNavigation } from '@react-navigation/native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button/IconButton';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { SeasonChip } from '../../components/Input/SeasonChip';
import { SegmentedControl } from '../../components/Input/SegmentedControl';
import { findDefaultSeason } from '../../utils/seasons';
import { RankingsSection } from './RankingsSection';
import { ScoresSection } from './ScoresSection';

const SECTION_NAMES = ['Power', 'Standings', 'Scores', 'Odds'] as const;

export function RankingsTab({ league }: { league: League }): ReactElement {
  const navigation = useNavigation();
  const [sectionName, setSectionName] = useState<(typeof SECTION_NAMES)[number]>('Power');
  const [selectedYear, setSelectedYear] = useState<number>();
  const year = selectedYear ?? findDefaultSeason(league.seasons)?.year;
  if (year === undefined)
    return (
      <EmptyState
        icon={ListOrdered}
        title="No seasons yet"
        message="Rankings appear once a season has been imported."
      />
    );

  const seasonChip = <SeasonChip seasons={league.seasons} year={year} onChange={setSelectedYear} />;
  return (
    <>
      <View className="flex-row items-center gap-2.5 px-4 pt-3">
        <SegmentedControl
          labels={SECTION_NAMES}
          value={sectionName}
          onChange={setSectionName}
          className="flex-1"
        />
        {league.role === 'commissioner' && (
          <IconButton
            icon={Settings}
            label="Metric weights"
            onPress={() => navigation.navigate('MetricWeights', { leagueId: league.id, year })}
          />
        )}
      </View>
      {sectionName === 'Scores' ? (
        <ScoresSection key={year} league={league} year={year} seasonChip={seasonChip} />
      ) : (
        <RankingsSection league={league} year={year} tableName={sectionName} seasonChip={seasonChip} />
      )}
    </>
  );
}
