import type { League } from '@rafters/contracts/leagues';
import type { MovedPlayer, RosterMove } from '@rafters/contracts/trades';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { Touchable } from '../../components/Button/Touchable';
import { ListCard } from '../../components/Layout/Card';
import { Row, RowText } from '../../components/Layout/Row';
import { AppText } from '../../components/Text/AppText';
import { AssetIdentity } from '../../components/Trade/AssetIdentity';
import { useLeagueLinks } from '../../navigation/useLeagueLinks';
import { joinDetails } from '../../utils/formatText';

const MOVE_TYPE_NAMES: Record<RosterMove['type'], string> = {
  waiver: 'Waiver claim',
  free_agent: 'Free agency',
  commissioner: 'Commissioner move',
};

function isInvolved({ fromManagerId, toManagerId }: MovedPlayer, managerId: string): boolean {
  return fromManagerId === managerId || toManagerId === managerId;
}

/** One section for each manager, because a commissioner's move can change several rosters. */
export function MoveCard({ league, move }: { league: League; move: RosterMove }): ReactElement {
  const { openManager, openPlayer } = useLeagueLinks(league.id);
  const sections = league.managers
    .map(manager => ({
      manager,
      players: move.players.filter(player => isInvolved(player, manager.managerId)),
    }))
    .filter(({ players }) => players.length > 0);

  return (
    <ListCard>
      {sections.map(({ manager, players }) => (
        <View key={manager.managerId}>
          <Row onPress={() => openManager(manager.managerId)}>
            <Avatar subject={manager} />
            <RowText
              title={manager.name}
              subtitle={joinDetails(MOVE_TYPE_NAMES[move.type], format(move.executedAt, 'MMM d, yyyy'))}
            />
            {move.waiverBid !== null && (
              <AppText variant="figure" color="highlightText">
                ${move.waiverBid}
              </AppText>
            )}
          </Row>
          <View className="py-1.5">
            {players.map(({ player, toManagerId }) => {
              const isAdded = toManagerId === manager.managerId;
              return (
                <Touchable
                  key={player.playerId}
                  onPress={() => openPlayer(player.playerId)}
                  className="min-h-11 flex-row items-center gap-2.5 px-3.5 py-1"
                >
                  <AssetIdentity asset={{ kind: 'player', player }} />
                  <AppText variant="label" color={isAdded ? 'positive' : 'negative'}>
                    {isAdded ? 'Added' : 'Dropped'}
                  </AppText>
                </Touchable>
              );
            })}
          </View>
        </View>
      ))}
    </ListCard>
  );
}
