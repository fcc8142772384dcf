import type { League } from '@rafters/contracts/leagues';
import type { PlayerTable } from '@rafters/contracts/players';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useWindowDimensions, View, type RefreshControlProps } from 'react-native';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { AppText } from '../../components/Text/AppText';
import { useLeagueLinks } from '../../navigation/useLeagueLinks';
import { formatCount } from '../../utils/formatNumber';
import {
  filterPlayers,
  sortPlayers,
  toListedPlayers,
  type ListedPlayer,
  type PlayerFilters,
  type SortOrder,
} from './playerFilters';
import { PlayerListItem } from './PlayerListItem';
import { SortHeader } from './SortHeader';

/** At the default text size. */
const MIN_FULL_NAME_WINDOW_WIDTH = 400;
/** Otherwise the list follows its first visible row to wherever a new sort order puts it. */
const CONTENT_POSITION = { disabled: true };

interface PlayerListProps {
  league: League;
  table: PlayerTable;
  filters: PlayerFilters;
  order: SortOrder;
  refreshControl: ReactElement<RefreshControlProps>;
  onChangeOrder: (order: SortOrder) => void;
  onClearFilters: () => void;
}

export function PlayerList({
  league,
  table,
  filters,
  order,
  refreshControl,
  onChangeOrder,
  onClearFilters,
}: PlayerListProps): ReactElement {
  const { openPlayer } = useLeagueLinks(league.id);
  const { width, fontScale } = useWindowDimensions();
  const listRef = useRef<FlashListRef<ListedPlayer>>(null);
  const allPlayers = useMemo(() => toListedPlayers(table, league.managerId), [table, league.managerId]);
  const players = useMemo(
    () => sortPlayers(filterPlayers(allPlayers, filters), order),
    [allPlayers, filters, order],
  );
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters, order, table.year]);

  if (players.length === 0)
    return (
      <ScrollContent refreshControl={refreshControl}>
        <EmptyState
          icon={SearchX}
          title="No players match"
          message="Try another name, position or season."
          action={{ label: 'Clear filters', variant: 'secondary', onPress: onClearFilters }}
        />
      </ScrollContent>
    );

  return (
    <View className="flex-1 px-4 pt-1.5">
      <SortHeader order={order} onChange={onChangeOrder} />
      <FlashList
        ref={listRef}
        data={players}
        keyExtractor={player => player.playerId}
        renderItem={({ item, index }) => (
          <PlayerListItem
            player={item}
            isLast={index === players.length - 1}
            isNameAbbreviated={width < MIN_FULL_NAME_WINDOW_WIDTH * fontScale}
            onOpen={openPlayer}
          />
        )}
        ListFooterComponent={
          <AppText variant="caption" color="foregroundSecondary" className="py-4 text-center">
            {formatCount(players.length, 'player')}, scored with your league's settings
          </AppText>
        }
        maintainVisibleContentPosition={CONTENT_POSITION}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      />
    </View>
  );
}
