import { NFL_TEAMS } from '@rafters/contracts/football';
import type { PlayerCareer } from '@rafters/contracts/players';
import { uniqBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Jersey } from '../../components/Avatar/Jersey';
import { SummaryCard } from '../../components/Layout/Card';
import { StatColumns } from '../../components/Layout/StatColumns';
import { AppText } from '../../components/Text/AppText';
import { PositionLabel } from '../../components/Text/PositionLabel';
import { formatCount, formatNumber, formatSignedNumber } from '../../utils/formatNumber';
import { joinDetails } from '../../utils/formatText';
import { getFormColor } from './playerFormat';

export function CareerSummary({ career: { player, stints } }: { career: PlayerCareer }): ReactElement {
  const rosterCount = uniqBy(stints, stint => stint.team.managerId).length;
  const nflTeamName = NFL_TEAMS[player.nflTeam ?? '']?.nickname ?? 'No NFL team';
  const details = joinDetails(
    player.position !== 'DEF' && nflTeamName,
    player.injuryStatus,
    rosterCount > 0 && formatCount(rosterCount, 'roster'),
  );

  return (
    <SummaryCard>
      <View className="flex-row items-center gap-3">
        <Jersey player={player} size={72} />
        <View className="flex-1">
          <AppText role="heading" variant="figureLarge" numberOfLines={2} className="uppercase">
            {player.name}
          </AppText>
          <AppText variant="caption" color="foregroundSecondary">
            <PositionLabel position={player.position} />
            {player.position ? ` · ${details}` : details}
          </AppText>
        </View>
      </View>
      <StatColumns
        stats={[
          { label: 'Value', value: formatNumber(player.value), color: 'highlightText' },
          { label: 'Form', value: formatNumber(player.form, 2), color: getFormColor(player.form) },
          { label: 'POR', value: formatSignedNumber(player.por, 1) },
        ]}
      />
    </SummaryCard>
  );
}
