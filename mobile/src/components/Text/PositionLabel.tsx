import type { Position } from '@rafters/contracts/football';
import type { ReactElement } from 'react';
import type { ColorToken } from '../../theme/colors';
import { AppText } from './AppText';

export const POSITION_COLORS: Record<Position, ColorToken> = {
  QB: 'positionQB',
  RB: 'positionRB',
  WR: 'positionWR',
  TE: 'positionTE',
  K: 'positionK',
  DEF: 'positionDEF',
  DL: 'positionDEF',
  LB: 'positionDEF',
  DB: 'positionDEF',
};

export function PositionLabel({ position }: { position: Position | null }): ReactElement | null {
  return (
    position && (
      <AppText variant="captionStrong" color={POSITION_COLORS[position]}>
        {position}
      </AppText>
    )
  );
}
