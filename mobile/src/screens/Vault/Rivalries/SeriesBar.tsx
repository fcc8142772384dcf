import type { ManagerSummary, WinLossRecord } from '@rafters/contracts/leagues';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getManagerColor } from '../../../theme/managerColors';
import { useColors } from '../../../theme/ThemeScope';

interface SeriesBarProps {
  record: WinLossRecord;
  manager: ManagerSummary;
  opponent: ManagerSummary;
}

/** Each manager's share of the wins, in their colours. Decoration for a record that is also shown as text. */
export function SeriesBar({ record, manager, opponent }: SeriesBarProps): ReactElement {
  const colors = useColors();
  const segments = [
    { flex: record.wins, backgroundColor: getManagerColor(manager.colorIndex) },
    { flex: record.ties, backgroundColor: colors.outlineEmphasis },
    { flex: record.losses, backgroundColor: getManagerColor(opponent.colorIndex) },
  ];
  return (
    <View aria-hidden className="h-1.5 flex-row gap-0.5">
      {segments.map(
        (style, index) => style.flex > 0 && <View key={index} className="rounded-full" style={style} />,
      )}
    </View>
  );
}
