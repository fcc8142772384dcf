import type { ImportedSeason } from '@rafters/contracts/vault';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Jersey } from '../../../components/Avatar/Jersey';
import { Banner } from '../../../components/Feedback/Banner';
import { ListCard } from '../../../components/Layout/Card';
import { RankedRow } from '../../../components/Layout/RankedRow';
import { ColumnLabel, HeaderRow, Row, RowText } from '../../../components/Layout/Row';
import { ExplanationLink, type Explanation } from '../../../components/Sheet/ExplanationLink';
import { AppText } from '../../../components/Text/AppText';
import { Icon } from '../../../components/Text/Icon';
import { SectionLabel } from '../../../components/Text/SectionLabel';
import { TradeCard } from '../../../components/Trade/TradeCard';
import { useLeagueLinks } from '../../../navigation/useLeagueLinks';
import { useCachedLeague } from '../../../store/api/leaguesApi';
import { formatNumber, formatRecord } from '../../../utils/formatNumber';
import { joinDetails } from '../../../utils/formatText';
import { IconTile } from '../IconTile';
import { Bracket } from './Bracket';
import { FinisherRow } from './FinisherRow';
import { findStanding } from './seasonFinalists';

const EXPLANATIONS: Explanation[] = [
  {
    term: 'Final standings',
    text: 'The finish that the playoffs decided. Teams without one follow in regular-season order. Records and points are from the regular season.',
  },
  {
    term: 'Best trade',
    text: 'The trade of this season whose winner has gained the most starter points since, after subtracting the points given away.',
  },
  {
    term: 'Best pickup',
    text: 'The waiver or free-agent add who then scored the most points as a starter for that team.',
  },
];

interface SeasonProps {
  leagueId: string;
  season: ImportedSeason;
}

function Highlights({ leagueId, season }: SeasonProps): ReactElement | null {
  const navigation = useNavigation();
  const { openPlayer } = useLeagueLinks(leagueId);
  const { year, bestPickup, hasDraft } = season;
  const runnerUp = findStanding(season, season.runnerUpTeamId);
  const hasResults = season.isComplete && season.standings.some(team => team.wins > 0);
  const lastTeam = hasResults ? season.standings.at(-1) : undefined;
  if (!runnerUp && !lastTeam && !bestPickup && !hasDraft) return null;

  return (
    <ListCard>
      {runnerUp && <FinisherRow leagueId={leagueId} label="Runner-up" holder={runnerUp} record={runnerUp} />}
      {lastTeam && <FinisherRow leagueId={leagueId} label="Last place" holder={lastTeam} record={lastTeam} />}
      {bestPickup && (
        <Row onPress={() => openPlayer(bestPickup.player.playerId)}>
          <Jersey player={bestPickup.player} />
          <RowText
            title={bestPickup.player.name}
            subtitle={joinDetails('Best pickup', bestPickup.team.name)}
            subtitleColor="primaryText"
          />
          <View className="items-end">
            <AppText variant="figure">{formatNumber(bestPickup.points, 1)}</AppText>
            <AppText variant="small" color="foregroundMuted">
              from Wk {bestPickup.week}
            </AppText>
          </View>
        </Row>
      )}
      {hasDraft && (
        <Row onPress={() => navigation.navigate('DraftBoard', { leagueId, year })}>
          <IconTile icon={LayoutGrid} />
          <RowText title="Draft board" />
          <Icon icon={ChevronRight} size={18} color="foregroundMuted" />
        </Row>
      )}
    </ListCard>
  );
}

function BestTrade({ leagueId, season }: SeasonProps): ReactElement | null {
  if (!season.bestTrade) return null;
  const { trade, teamId, netPoints } = season.bestTrade;
  const footer = (
    <AppText variant="captionStrong" color="positive" className="pb-1.5">
      {findStanding(season, teamId)?.name} came out {formatNumber(netPoints, 1)} points ahead
    </AppText>
  );
  return (
    <>
      <SectionLabel>Best trade</SectionLabel>
      <TradeCard leagueId={leagueId} trade={trade} footer={footer} />
    </>
  );
}

export function ImportedSeasonDetails({ leagueId, season }: SeasonProps): ReactElement {
  const league = useCachedLeague(leagueId) ?? { id: leagueId, managerId: null };
  return (
    <>
      {season.isChampionOverridden && <Banner message="Your commissioner set this champion." />}
      <Highlights leagueId={leagueId} season={season} />
      {season.bracket.length > 0 && <Bracket leagueId={leagueId} rounds={season.bracket} />}
      <ListCard>
        <HeaderRow title={season.isComplete ? 'Final standings' : 'Standings so far'}>
          <ColumnLabel>Record</ColumnLabel>
        </HeaderRow>
        {season.standings.map((team, index) => (
          <RankedRow key={team.teamId} league={league} manager={team} rank={index + 1}>
            <RowText title={team.name} subtitle={`${formatNumber(team.pointsFor, 1)} points`} />
            <AppText variant="figure">{formatRecord(team)}</AppText>
          </RankedRow>
        ))}
      </ListCard>
      <BestTrade leagueId={leagueId} season={season} />
      {season.coverage === 'scores_only' && (
        <Banner message="Scores only. Your platform kept no lineups, trades or pickups for this season." />
      )}
      {season.coverage === 'partial' && <Banner message="Your platform is missing part of this season." />}
      <ExplanationLink title="How the season is summed up" explanations={EXPLANATIONS} />
    </>
  );
}
