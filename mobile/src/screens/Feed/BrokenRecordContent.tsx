import type { BrokenRecord } from '@rafters/contracts/autoPosts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { Touchable } from '../../components/Button/Touchable';
import { RowText } from '../../components/Layout/Row';
import { AppText } from '../../components/Text/AppText';
import { useLeagueLinks } from '../../navigation/useLeagueLinks';
import { HeadlineFigure } from './HeadlineFigure';

export function BrokenRecordContent({
  leagueId,
  record,
}: {
  leagueId: string;
  record: BrokenRecord;
}): ReactElement {
  const { title, detail, valueText, holders, previous } = record;
  const { openManager } = useLeagueLinks(leagueId);

  return (
    <View className="gap-3">
      <AppText variant="bodyStrong" className="-mt-1.5">
        {title}
      </AppText>
      {holders.map((holder, index) => (
        <HeadlineFigure
          key={index}
          leagueId={leagueId}
          manager={holder}
          label={detail}
          figure={valueText}
          figureColor="highlightText"
        />
      ))}
      {previous?.holders.map((holder, index) => (
        <Touchable
          key={index}
          onPress={() => openManager(holder.managerId)}
          className="flex-row items-center gap-2.5 rounded-control bg-inset px-3 py-2"
        >
          <Avatar subject={holder} size={28} />
          <RowText title={holder.name} subtitle="Previous record" />
          <AppText variant="figure" color="foregroundSecondary">
            {previous.valueText}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
