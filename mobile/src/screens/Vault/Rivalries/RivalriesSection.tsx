import type { League, ManagerSummary, WinLossRecord } from '@rafters/contracts/leagues';
import type { AllTimeRow, HeadToHeadRecord, Rivalries } from '@rafters/contracts/rivalries';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Swords from 'lucide-react-native/icons/swords';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar/Avatar';
import { Touchable } from '../../../components/Button/Touchable';
import { Banner } from '../../../components/Feedback/Banner';
import { EmptyState } from '../../../components/Feedback/EmptyState';
import type { QueryResult } from '../../../components/Feedback/QueryView';
import { SelectChip } from '../../../components/Input/SelectChip';
import { ListCard, SummaryCard } from '../../../components/Layout/Card';
import { Row } from '../../../components/Layout/Row';
import { AppText } from '../../../components/Text/AppText';
import { Icon } from '../../../components/Text/Icon';
import type { ColorToken } from '../../../theme/colors';
import { formatRecord } from '../../../utils/formatNumber';
import { toManagerOption } from '../managerOption';
import { VaultSection } from '../VaultSection';
import { NameWithTitles } from './NameWithTitles';
import { SeriesBar } from './SeriesBar';

const LEADER_COUNT = 3;

function AllTimeLeaders({ rows, onPress }: { rows: AllTimeRow[]; onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <SummaryCard>
        <View className="flex-row items-center">
          <AppText variant="label" color="highlightText" className="flex-1">
            All-time table
          </AppText>
          <AppText variant="caption" color="foregroundSecondary">
            All {rows.length} managers
          </AppText>
          <Icon icon={ChevronRight} size={16} color="foregroundSecondary" />
        </View>
        {rows.slice(0, LEADER_COUNT).map((row, index) => (
          <View key={row.manager.managerId} className="flex-row items-center gap-2.5">
            <AppText
              variant="figure"
              color={index === 0 ? 'highlightText' : 'foreground'}
              className="min-w-3"
            >
              {index + 1}
            </AppText>
            <Avatar subject={row.manager} size={30} />
            <NameWithTitles row={row} />
            <AppText variant="figure">{formatRecord(row)}</AppText>
          </View>
        ))}
      </SummaryCard>
    </Touchable>
  );
}

function getRecordColor({ wins, losses }: WinLossRecord): ColorToken {
  if (wins === losses) return 'foreground';
  return wins > losses ? 'positive' : 'negative';
}

interface OpponentListProps {
  leagueId: string;
  manager: ManagerSummary | undefined;
  opponents: HeadToHeadRecord[];
}

function OpponentList({ leagueId, manager, opponents }: OpponentListProps): ReactElement {
  const navigation = useNavigation();
  if (!manager || opponents.length === 0) return <Banner message="This manager has no finished games yet." />;

  const { managerId } = manager;
  return (
    <ListCard>
      {opponents.map(({ opponent, ...record }) => (
        <Row
          key={opponent.managerId}
          onPress={() =>
            navigation.navigate('Rivalry', { leagueId, managerId, opponentId: opponent.managerId })
          }
        >
          <Avatar subject={opponent} />
          <View className="flex-1 gap-1.5">
            <AppText variant="row" numberOfLines={1}>
              vs {opponent.name}
            </AppText>
            <SeriesBar record={record} manager={manager} opponent={opponent} />
          </View>
          <AppText variant="figure" color={getRecordColor(record)} className="min-w-12 text-right">
            {formatRecord(record)}
          </AppText>
        </Row>
      ))}
    </ListCard>
  );
}

interface RivalriesSectionProps {
  league: League;
  /** `data` is the latest response for any manager, and keeps the table and the picker on screen after a change. */
  query: QueryResult<Rivalries> & { data?: Rivalries };
  /** The manager whose opponents are listed. */
  managerId: string | undefined;
  onChangeManager: (managerId: string) => void;
}

export function RivalriesSection({
  league,
  query,
  managerId,
  onChangeManager,
}: RivalriesSectionProps): ReactElement {
  const navigation = useNavigation();
  const leagueId = league.id;
  const allTimeTable = query.data?.allTimeTable;
  const manager = league.managers.find(candidate => candidate.managerId === managerId);
  const managerOptions = league.managers.map(toManagerOption);

  if (allTimeTable?.every(row => row.seasonCount === 0))
    return (
      <EmptyState
        icon={Swords}
        title="No grudges yet"
        message="The all-time table and rivalries start once the first week is final."
      />
    );

  return (
    <>
      {allTimeTable && (
        <View className="gap-3 px-4 pt-3">
          <AllTimeLeaders
            rows={allTimeTable}
            onPress={() => navigation.navigate('AllTimeTable', { leagueId, managerId })}
          />
          <View className="flex-row items-center justify-between gap-3">
            <AppText role="heading" variant="label" color="foregroundMuted">
              Head to head
            </AppText>
            <SelectChip
              title="Manager"
              options={managerOptions}
              value={managerId ?? ''}
              onChange={onChangeManager}
            />
          </View>
        </View>
      )}
      <VaultSection query={query}>
        {({ opponents }) => <OpponentList leagueId={leagueId} manager={manager} opponents={opponents} />}
      </VaultSection>
    </>
  );
}
