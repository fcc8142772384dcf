import { clamp } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { AppText } from '../Text/AppText';
import {
  calculateValueAxis,
  SECTION_COUNT,
  selectVisibleTicks,
  type AxisTick,
  type ChartPoint,
} from './chartGeometry';
import { PLOT_HEIGHT, PLOT_PADDING, PLOT_TOP, SegmentedLine, VALUE_AXIS_WIDTH } from './SegmentedLine';

const TICK_LABEL_WIDTH = 46;
/** A drag moves the selection after this much horizontal movement, so that vertical scrolling still works. */
const ACTIVATION_DISTANCE = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TouchLineChartProps {
  label: string;
  points: ChartPoint[];
  ticks: AxisTick[];
  selectedIndex: number;
  /** What a screen reader says of the selected point. */
  selectionText: string;
  onSelect: (index: number) => void;
}

/** A line in its points' colours. A tap, a drag or a screen reader's swipe selects a point. */
export function TouchLineChart({
  label,
  points,
  ticks,
  selectedIndex,
  selectionText,
  onSelect,
}: TouchLineChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const plotWidth = width - VALUE_AXIS_WIDTH;
  const spacing = (plotWidth - 2 * PLOT_PADDING) / Math.max(1, points.length - 1);
  const firstPointOffset = VALUE_AXIS_WIDTH + PLOT_PADDING;
  const getPointX = (index: number): number => firstPointOffset + index * spacing;
  const { minimum, step } = calculateValueAxis(points);
  const selectedPoint = points[selectedIndex];

  const selectIndex = (index: number): void => onSelect(clamp(Math.round(index), 0, points.length - 1));
  const selectTouchedPoint = ({ x }: { x: number }): void => selectIndex((x - firstPointOffset) / spacing);
  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
      onUpdate: selectTouchedPoint,
    }),
    useTapGesture({ runOnJS: true, onActivate: selectTouchedPoint }),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={points.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={selectionText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="h-[182px]"
      >
        {plotWidth > 0 && (
          <View pointerEvents="none" className="absolute inset-0">
            <View
              className="absolute w-px bg-outlineEmphasis"
              style={{ left: getPointX(selectedIndex), top: PLOT_TOP, height: PLOT_HEIGHT }}
            />
            <SegmentedLine points={points} plotWidth={plotWidth} spacing={spacing} />
            {selectedPoint && (
              <View
                className="absolute -ml-1.5 -mt-1.5 h-3 w-3 rounded-full border-2 border-foreground"
                style={{
                  left: getPointX(selectedIndex),
                  top:
                    PLOT_TOP + PLOT_HEIGHT * (1 - (selectedPoint.value - minimum) / (step * SECTION_COUNT)),
                  backgroundColor: selectedPoint.color,
                }}
              />
            )}
            {selectVisibleTicks(ticks, TICK_LABEL_WIDTH / spacing).map(tick => (
              <AppText
                key={tick.label}
                variant="small"
                color="foregroundMuted"
                numberOfLines={1}
                className="absolute bottom-0 text-center"
                style={{ left: getPointX(tick.index) - TICK_LABEL_WIDTH / 2, width: TICK_LABEL_WIDTH }}
              >
                {tick.label}
              </AppText>
            ))}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}
