import {
  formatRecordValue,
  RECORD_DEFINITIONS,
  type RecordEntry,
  type RecordKey,
} from '@rafters/contracts/records';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Touchable } from '../../../components/Button/Touchable';
import { EmptyState } from '../../../components/Feedback/EmptyState';
import { QueryView } from '../../../components/Feedback/QueryView';
import { ListCard } from '../../../components/Layout/Card';
import { Header } from '../../../components/Layout/Header';
import { HeaderRow, Row, RowText } from '../../../components/Layout/Row';
import { Screen } from '../../../components/Layout/Screen';
import { ScrollContent } from '../../../components/Layout/ScrollContent';
import { useRefreshControl } from '../../../components/Layout/useRefreshControl';
import { ShareButton } from '../../../components/Share/ShareButton';
import { ExplanationLink } from '../../../components/Sheet/ExplanationLink';
import { AppText } from '../../../components/Text/AppText';
import { useLeagueLinks } from '../../../navigation/useLeagueLinks';
import { useCachedLeague } from '../../../store/api/leaguesApi';
import { useGetRecordQuery } from '../../../store/api/vaultApi';
import { formatOrdinal } from '../../../utils/formatNumber';
import { EntryPicture, RecordCard } from './RecordCard';
import {
  describeEntry,
  describeHolders,
  getEntryName,
  RECORD_DISPLAYS,
  RECORD_EXPLANATIONS,
} from './recordDisplay';

interface RecordParameters {
  leagueId: string;
  recordKey: RecordKey;
}

/** The picture opens the player or manager. The rest opens the game, if one game set the mark. */
function EntryRow({ leagueId, recordKey, entry }: RecordParameters & { entry: RecordEntry }): ReactElement {
  const navigation = useNavigation();
  const league = useCachedLeague(leagueId);
  const { openManager, openPlayer } = useLeagueLinks(leagueId);
  const { rank, value, player, matchupId } = entry;
  const { managerId } = entry.holder;
  const color = rank === 1 ? 'highlightText' : 'foreground';

  function openHolder(): void {
    if (player) openPlayer(player.playerId);
    else if (managerId) openManager(managerId);
  }

  return (
    <Row isHighlighted={managerId !== null && managerId === league?.managerId}>
      <Touchable
        aria-label={`${formatOrdinal(rank)}: ${getEntryName(entry)}`}
        disabled={!managerId}
        onPress={openHolder}
        hitSlop={8}
        className="flex-row items-center gap-2.5"
      >
        <AppText variant="figure" color={color} className="min-w-6 text-center">
          {rank}
        </AppText>
        <EntryPicture entry={entry} />
      </Touchable>
      <Touchable
        disabled={!managerId}
        onPress={matchupId ? () => navigation.navigate('Matchup', { leagueId, matchupId }) : openHolder}
        hitSlop={8}
        className="flex-1 flex-row items-center gap-2.5"
      >
        <RowText title={getEntryName(entry)} subtitle={describeEntry(entry)} />
        <AppText variant="figure" color={color}>
          {formatRecordValue(recordKey, value)}
        </AppText>
      </Touchable>
    </Row>
  );
}

export function RecordScreen({
  route,
}: StaticScreenProps<{ leagueId: string; recordKey: RecordKey }>): ReactElement {
  const { leagueId, recordKey } = route.params;
  const query = useGetRecordQuery(route.params);
  const refreshControl = useRefreshControl(query, leagueId);
  const { title, category } = RECORD_DEFINITIONS[recordKey];
  const { icon, description } = RECORD_DISPLAYS[recordKey];
  const holderEntries = query.currentData?.entries.filter(entry => entry.rank === 1) ?? [];
  const [topEntry] = holderEntries;
  const card = topEntry && (
    <RecordCard recordKey={recordKey} value={topEntry.value} holderEntries={holderEntries} />
  );

  const header = (
    <Header title={title} subtitle={`${category} record`}>
      {topEntry && (
        <ShareButton
          leagueId={leagueId}
          title="Share record"
          caption={`${title}: ${formatRecordValue(recordKey, topEntry.value)} (${describeHolders(holderEntries)})`}
        >
          {card}
        </ShareButton>
      )}
    </Header>
  );

  return (
    <Screen header={header}>
      <QueryView query={query}>
        {({ entries }) =>
          entries.length === 0 ? (
            <EmptyState icon={icon} title="Nobody holds this yet" message={description} />
          ) : (
            <ScrollContent refreshControl={refreshControl}>
              {card}
              <AppText variant="caption" color="foregroundSecondary" className="text-center">
                {description}
              </AppText>
              <ListCard>
                <HeaderRow title="Top ten" />
                {entries.map((entry, index) => (
                  <EntryRow key={index} {...route.params} entry={entry} />
                ))}
              </ListCard>
              <ExplanationLink title="How records are counted" explanations={RECORD_EXPLANATIONS} />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
