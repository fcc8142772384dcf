import type { TeamSummary } from '@rafters/contracts/leagues';
import type { BracketRound } from '@rafters/contracts/vault';
import { useNavigation } from '@react-navigation/native';
import { range } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Avatar } from '../../../components/Avatar/Avatar';
import { Touchable } from '../../../components/Button/Touchable';
import { AppText, MAX_FONT_SCALE } from '../../../components/Text/AppText';
import { SectionLabel } from '../../../components/Text/SectionLabel';
import { formatNumber } from '../../../utils/formatNumber';
import { layOutBracket, type BracketSlot } from './bracketLayout';

const SLOT_HEIGHT = 72;

function TeamLine({
  team,
  figure,
  isWinner,
}: {
  team: TeamSummary;
  figure: string;
  isWinner?: boolean;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5 px-2 py-1">
      <Avatar subject={team} size={20} />
      <AppText
        variant={isWinner ? 'captionStrong' : 'caption'}
        color={isWinner ? 'foreground' : 'foregroundSecondary'}
        numberOfLines={1}
        className="flex-1"
      >
        {team.name}
      </AppText>
      <AppText variant="figureSmall" color={isWinner ? 'highlightText' : 'foregroundMuted'}>
        {figure}
      </AppText>
    </View>
  );
}

function SlotCard({ leagueId, slot: { game, byeTeam } }: { leagueId: string; slot: BracketSlot }): ReactNode {
  const navigation = useNavigation();
  if (byeTeam) {
    return (
      <View className="rounded-control border border-dashed border-outlineEmphasis">
        <TeamLine team={byeTeam} figure="Bye" />
      </View>
    );
  }

  return (
    game && (
      <Touchable
        onPress={() => navigation.navigate('Matchup', { leagueId, matchupId: game.matchupId })}
        className="rounded-control border border-outlineEmphasis bg-card py-0.5"
      >
        {game.sides.map(({ team, points, isWinner }) => (
          <TeamLine
            key={team.teamId}
            team={team}
            figure={formatNumber(points || null, 1)}
            isWinner={isWinner}
          />
        ))}
      </Touchable>
    )
  );
}

/** The lines that join each pair of slots to one slot of the next round. */
function Connectors({ count }: { count: number }): ReactElement {
  return (
    <View aria-hidden className="w-5">
      {range(count).map(index => (
        <View key={index} className="flex-1 flex-row items-center">
          <View className="h-1/2 flex-1 rounded-r-md border border-l-0 border-outlineEmphasis" />
          <View className="h-px flex-1 bg-outlineEmphasis" />
        </View>
      ))}
    </View>
  );
}

export function Bracket({ leagueId, rounds }: { leagueId: string; rounds: BracketRound[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columns = layOutBracket(rounds);
  const height = (columns[0]?.slots.length ?? 0) * SLOT_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="items-end px-4"
      >
        {columns.map(({ title, slots }, columnIndex) => (
          <View key={title} className="items-end gap-1">
            <View className="w-[170px]">
              <SectionLabel>{title}</SectionLabel>
            </View>
            <View className="flex-row" style={{ height }}>
              {columnIndex > 0 && <Connectors count={slots.length} />}
              <View className="w-[170px]">
                {slots.map((slot, slotIndex) => (
                  <View key={slotIndex} className="flex-1 justify-center">
                    <SlotCard leagueId={leagueId} slot={slot} />
                  </View>
                ))}
              </View>
            </View>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
