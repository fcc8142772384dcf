import type { TradeGrade } from '@rafters/contracts/tradeGrade';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { useColors } from '../../theme/ThemeScope';
import { NO_VALUE } from '../../utils/formatNumber';
import { AppText } from '../Text/AppText';

const GRADE_COLORS: Record<TradeGrade, ColorToken> = {
  'A+': 'positive',
  A: 'positive',
  B: 'gradeB',
  C: 'foregroundSecondary',
  D: 'highlightText',
  F: 'negative',
};

export function getGradeColor(grade: TradeGrade | undefined): ColorToken {
  return grade ? GRADE_COLORS[grade] : 'foregroundMuted';
}

/** Without `grade`, it shows a dash. */
export function GradeBadge({ grade, size = 36 }: { grade?: TradeGrade; size?: number }): ReactElement {
  const colorToken = getGradeColor(grade);
  const color = useColors()[colorToken];
  return (
    <View
      accessible
      role="img"
      aria-label={grade ? `Grade ${grade}` : 'No grade'}
      className="items-center justify-center overflow-hidden rounded-full border-2"
      style={{ width: size, height: size, borderColor: color }}
    >
      <View className="absolute inset-0 opacity-10" style={{ backgroundColor: color }} />
      <AppText
        variant="figure"
        color={colorToken}
        allowFontScaling={false}
        style={{ fontSize: size * 0.56, lineHeight: size * 0.68 }}
      >
        {grade ?? NO_VALUE}
      </AppText>
    </View>
  );
}
