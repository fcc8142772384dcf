import type { TeamSummary } from '@rafters/contracts/leagues';
import type { DraftPick } from '@rafters/contracts/vault';
import type { StaticScreenProps } from '@react-navigation/native';
import { uniq } from 'es-toolkit';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Avatar } from '../../../components/Avatar/Avatar';
import { Touchable } from '../../../components/Button/Touchable';
import { EmptyState } from '../../../components/Feedback/EmptyState';
import { QueryView } from '../../../components/Feedback/QueryView';
import { Header } from '../../../components/Layout/Header';
import { Screen } from '../../../components/Layout/Screen';
import { ScrollContent } from '../../../components/Layout/ScrollContent';
import { useRefreshControl } from '../../../components/Layout/useRefreshControl';
import { AppText } from '../../../components/Text/AppText';
import { POSITION_COLORS, PositionLabel } from '../../../components/Text/PositionLabel';
import { SectionLabel } from '../../../components/Text/SectionLabel';
import { useLeagueLinks } from '../../../navigation/useLeagueLinks';
import { useGetDraftBoardQuery } from '../../../store/api/vaultApi';
import { useColors } from '../../../theme/ThemeScope';
import { joinDetails } from '../../../utils/formatText';

/** Returns "$45" in an auction, and otherwise the round and the pick within it, such as "2.07". */
function describePickNumber(pick: DraftPick, draft: DraftPick[]): string {
  if (pick.auctionPrice !== null) return `$${pick.auctionPrice}`;
  const roundStart = draft.find(other => other.round === pick.round) ?? pick;
  return `${pick.round}.${String(pick.pickNumber - roundStart.pickNumber + 1).padStart(2, '0')}`;
}

/** Always two lines, so that the columns' cells line up. */
function PlayerName({ name }: { name: string }): ReactElement {
  const [firstName, ...otherNames] = name.split(' ');
  return (
    <>
      <AppText variant="caption" numberOfLines={1}>
        {firstName}
      </AppText>
      <AppText variant="control" numberOfLines={1}>
        {otherNames.join(' ') || ' '}
      </AppText>
    </>
  );
}

interface TeamColumnProps {
  leagueId: string;
  team: TeamSummary;
  draft: DraftPick[];
}

function TeamColumn({ leagueId, team, draft }: TeamColumnProps): ReactElement {
  const colors = useColors();
  const { openManager, openPlayer } = useLeagueLinks(leagueId);
  const teamPicks = draft.filter(pick => pick.teamId === team.teamId);

  return (
    <View className="w-[112px] gap-1.5 px-[3px]">
      <Touchable onPress={() => openManager(team.managerId)} className="items-center gap-1 pb-1">
        <Avatar subject={team} />
        <AppText variant="captionStrong" numberOfLines={1} className="max-w-full">
          {team.name}
        </AppText>
      </Touchable>
      {teamPicks.map(pick => (
        <Touchable
          key={pick.pickNumber}
          onPress={() => openPlayer(pick.player.playerId)}
          className="overflow-hidden rounded-control border border-outline bg-card px-2 py-1.5"
        >
          <View
            className="absolute inset-0 opacity-[0.12]"
            style={{ backgroundColor: colors[POSITION_COLORS[pick.player.position ?? 'DEF']] }}
          />
          <View className="flex-row items-center justify-between">
            <AppText variant="caption" color="foregroundSecondary" numberOfLines={1} className="shrink">
              {joinDetails(describePickNumber(pick, draft), pick.isKeeper && 'Kept')}
            </AppText>
            <PositionLabel position={pick.player.position} />
          </View>
          <PlayerName name={pick.player.name} />
        </Touchable>
      ))}
    </View>
  );
}

function DraftColumns({
  leagueId,
  teams,
  draft,
}: {
  leagueId: string;
  teams: TeamSummary[];
  draft: DraftPick[];
}): ReactElement {
  const draftOrder = uniq(draft.map(pick => pick.teamId)).flatMap(teamId =>
    teams.filter(team => team.teamId === teamId),
  );
  return (
    <View className="-mx-4">
      <FlatList
        horizontal
        data={draftOrder}
        keyExtractor={team => team.teamId}
        renderItem={({ item }) => <TeamColumn leagueId={leagueId} team={item} draft={draft} />}
        initialNumToRender={4}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="px-[13px]"
      />
    </View>
  );
}

export function DraftBoardScreen({
  route,
}: StaticScreenProps<{ leagueId: string; year: number }>): ReactElement {
  const { leagueId, year } = route.params;
  const query = useGetDraftBoardQuery(route.params);
  const refreshControl = useRefreshControl(query, leagueId);

  return (
    <Screen header={<Header title="Draft board" subtitle={`${year} season`} />}>
      <QueryView query={query}>
        {({ teams, drafts }) => (
          <ScrollContent refreshControl={refreshControl}>
            {drafts.length === 0 && (
              <EmptyState
                icon={LayoutGrid}
                title="No draft on file"
                message="Your platform has no picks for this season."
              />
            )}
            {drafts.map((draft, index) => (
              <View key={index} className="gap-3">
                {drafts.length > 1 && <SectionLabel>{`Draft ${index + 1}`}</SectionLabel>}
                <DraftColumns leagueId={leagueId} teams={teams} draft={draft} />
              </View>
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
