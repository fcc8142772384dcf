import { range } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { FONT_FAMILIES } from '../../theme/fonts';
import { useColors } from '../../theme/ThemeScope';
import { formatNumber } from '../../utils/formatNumber';
import {
  calculateMovingAverages,
  calculateValueAxis,
  listLineSegments,
  SECTION_COUNT,
  type ChartPoint,
} from './chartGeometry';

export const PLOT_HEIGHT = 150;
export const PLOT_TOP = 8;
export const VALUE_AXIS_WIDTH = 26;
/** Leaves room for the labels under the ends of the line. */
export const PLOT_PADDING = 8;
/** A longer line is unreadable at a phone's width, so it is drawn faintly under its coloured moving average. */
export const MAX_UNSMOOTHED_POINT_COUNT = 70;
const AVERAGE_RADIUS = 4;

interface SegmentedLineProps {
  points: ChartPoint[];
  plotWidth: number;
  /** The horizontal distance between points. */
  spacing: number;
}

/** Memoised, so that moving the selection does not draw the line again. */
export const SegmentedLine = memo(function SegmentedLine({
  points,
  plotWidth,
  spacing,
}: SegmentedLineProps): ReactElement {
  const colors = useColors();
  const { minimum, step } = calculateValueAxis(points);
  const toItems = (values: number[]): { value: number }[] =>
    values.map(value => ({ value: value - minimum }));
  const segments = listLineSegments(points);
  const lineProps =
    points.length > MAX_UNSMOOTHED_POINT_COUNT
      ? {
          thickness1: 1,
          data2: toItems(calculateMovingAverages(points, AVERAGE_RADIUS)),
          thickness2: 2.5,
          lineSegments2: segments,
        }
      : { thickness1: 2, lineSegments: segments };

  return (
    <LineChart
      {...lineProps}
      data={toItems(points.map(point => point.value))}
      color={colors.outlineEmphasis}
      strokeLinecap="round"
      hideDataPoints
      width={plotWidth}
      height={PLOT_HEIGHT}
      spacing={spacing}
      initialSpacing={PLOT_PADDING}
      endSpacing={0}
      disableScroll
      // Without it, the library starts timers that outlive the chart.
      animateTogether
      maxValue={step * SECTION_COUNT}
      noOfSections={SECTION_COUNT}
      yAxisLabelTexts={range(SECTION_COUNT + 1).map(index => formatNumber(minimum + index * step))}
      yAxisLabelWidth={VALUE_AXIS_WIDTH}
      yAxisTextStyle={{ color: colors.foregroundMuted, fontFamily: FONT_FAMILIES.regular, fontSize: 11 }}
      yAxisExtraHeight={PLOT_TOP}
      yAxisThickness={0}
      xAxisColor={colors.outline}
      xAxisLabelsHeight={0}
      rulesColor={colors.outline}
      rulesType="solid"
    />
  );
});
