import type { League } from '@rafters/contracts/leagues';
import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button/IconButton';
import { SegmentedControl } from '../../components/Input/SegmentedControl';
import { LeaderboardSection } from './LeaderboardSection';
import { PredictionsSection } from './PredictionsSection';
import { RefusedPicksBanner } from './RefusedPicksBanner';
import { SurvivorSection } from './SurvivorSection';
import { WeeklySection } from './WeeklySection';

const SECTIONS = {
  Weekly: WeeklySection,
  Survivor: SurvivorSection,
  Season: PredictionsSection,
  Leaders: LeaderboardSection,
};
type SectionName = keyof typeof SECTIONS;
const SECTION_NAMES = Object.keys(SECTIONS) as SectionName[];

export function PickemTab({ league }: { league: League }): ReactElement {
  const navigation = useNavigation();
  const [sectionName, setSectionName] = useState<SectionName>('Weekly');
  const Section = SECTIONS[sectionName];

  return (
    <>
      <View className="flex-row items-center gap-2 px-4 pt-3">
        <SegmentedControl
          labels={SECTION_NAMES}
          value={sectionName}
          onChange={setSectionName}
          className="flex-1"
        />
        {league.role === 'commissioner' && (
          <IconButton
            icon={Settings}
            label="Manage contests"
            onPress={() => navigation.navigate('Contests', { leagueId: league.id })}
          />
        )}
      </View>
      <RefusedPicksBanner leagueId={league.id} />
      <Section league={league} />
    </>
  );
}
