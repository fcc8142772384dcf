import type { ManagerSummary } from '@rafters/contracts/leagues';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { Touchable } from '../../components/Button/Touchable';
import { AppText } from '../../components/Text/AppText';
import { useLeagueLinks } from '../../navigation/useLeagueLinks';
import type { ColorToken } from '../../theme/colors';

interface HeadlineFigureProps {
  leagueId: string;
  manager: ManagerSummary;
  label: string;
  figure: string;
  figureColor?: ColorToken;
}

/** A manager and the figure that an auto-post is about. */
export function HeadlineFigure({
  leagueId,
  manager,
  label,
  figure,
  figureColor,
}: HeadlineFigureProps): ReactElement {
  const { openManager } = useLeagueLinks(leagueId);
  return (
    <Touchable onPress={() => openManager(manager.managerId)} className="flex-row items-center gap-2.5">
      <Avatar subject={manager} size={46} />
      <View className="flex-1">
        <AppText variant="caption" color="foregroundSecondary" numberOfLines={2}>
          {label}
        </AppText>
        <AppText variant="heading" numberOfLines={2}>
          {manager.name}
        </AppText>
      </View>
      <AppText variant="figureHuge" color={figureColor}>
        {figure}
      </AppText>
    </Touchable>
  );
}
