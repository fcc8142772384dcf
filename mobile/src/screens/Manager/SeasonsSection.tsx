import type { ManagerSeason } from '@rafters/contracts/managers';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListCard } from '../../components/Layout/Card';
import { ColumnLabel, HeaderRow, Row, RowText } from '../../components/Layout/Row';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { ExplanationLink, type Explanation } from '../../components/Sheet/ExplanationLink';
import { AppText } from '../../components/Text/AppText';
import { getNetColor } from '../../components/Trade/tradeFormat';
import { formatOrdinal, formatRecord, formatSignedNumber, NO_VALUE } from '../../utils/formatNumber';
import { joinDetails } from '../../utils/formatText';
import { formatEfficiency, listCareerStats, sumLuck } from './careerStats';
import { ManagerCard } from './ManagerCard';
import type { SectionProps } from './sectionProps';

const EXPLANATIONS: Explanation[] = [
  {
    term: 'Luck',
    text: 'Wins above what the same scores would have earned against everyone, every week. +2.0 means that the schedule was worth two extra wins.',
  },
  {
    term: 'Efficiency',
    text: 'Points scored, as a share of what the best legal lineup would have scored each week. It needs bench scores, which some old seasons lack, and does not apply to best ball.',
  },
  {
    term: 'Finish and record',
    text: 'The finish counts the playoffs where your platform decides it, and is the place in the standings otherwise. The record, luck and efficiency cover the regular season.',
  },
];

const OUTCOME_NAMES = {
  champion: 'Champion',
  runner_up: 'Runner-up',
  complete: null,
  in_season: 'So far',
  preseason: 'Preseason',
};

function SeasonRow({ leagueId, season }: { leagueId: string; season: ManagerSeason }): ReactElement {
  const navigation = useNavigation();
  const { year, status, rank, finalResult, wins, losses, ties } = season;
  const luck = sumLuck([season]);
  return (
    <Row onPress={() => navigation.navigate('VaultSeason', { leagueId, year })}>
      <View className="min-w-9 items-center">
        <AppText variant="figure" color={finalResult === 'champion' ? 'highlightText' : 'foreground'}>
          {wins + losses + ties > 0 ? formatOrdinal(rank) : NO_VALUE}
        </AppText>
        <AppText variant="small" color="foregroundMuted">
          of {season.teamCount}
        </AppText>
      </View>
      <RowText
        title={joinDetails(year, OUTCOME_NAMES[finalResult ?? status])}
        subtitle={joinDetails(formatRecord(season), season.teamName)}
      />
      <AppText variant="figureSmall" color={getNetColor(luck)}>
        {formatSignedNumber(luck, 1)}
      </AppText>
      <AppText variant="figureSmall" className="min-w-12 text-right">
        {formatEfficiency([season])}
      </AppText>
    </Row>
  );
}

export function SeasonsSection({ leagueId, profile, refreshControl }: SectionProps): ReactElement {
  return (
    <ScrollContent refreshControl={refreshControl}>
      <ManagerCard profile={profile} stats={listCareerStats(profile.seasons)} />
      <ListCard>
        <HeaderRow title="Finish">
          <ColumnLabel>Luck</ColumnLabel>
          <ColumnLabel className="min-w-12">Eff.</ColumnLabel>
        </HeaderRow>
        {profile.seasons.map(season => (
          <SeasonRow key={season.year} leagueId={leagueId} season={season} />
        ))}
      </ListCard>
      <ExplanationLink title="How luck and efficiency work" explanations={EXPLANATIONS} />
    </ScrollContent>
  );
}
