import { meanBy } from 'es-toolkit';

export const SECTION_COUNT = 2;
/** Axis labels are multiples of this. */
const AXIS_UNIT = 5;

export interface ChartPoint {
  value: number;
  color: string;
}

export interface LineSegment {
  startIndex: number;
  endIndex: number;
  color: string;
}

/** A label under the point at `index`. */
export interface AxisTick {
  index: number;
  label: string;
}

/** Splits the line where its colour changes. The stroke that leads to a point has that point's colour. */
export function listLineSegments(points: ChartPoint[]): LineSegment[] {
  const segments: LineSegment[] = [];
  points.slice(1).forEach(({ color }, startIndex) => {
    const previous = segments.at(-1);
    if (previous?.color === color) previous.endIndex += 1;
    else segments.push({ startIndex, endIndex: startIndex + 1, color });
  });
  return segments;
}

/** Returns an axis of `SECTION_COUNT` steps that contains 0 and every point. */
export function calculateValueAxis(points: ChartPoint[]): { minimum: number; step: number } {
  const values = points.map(point => point.value);
  const minimum = Math.floor(Math.min(0, ...values) / AXIS_UNIT) * AXIS_UNIT;
  const span = Math.max(1, ...values) - minimum;
  return { minimum, step: Math.ceil(span / SECTION_COUNT / AXIS_UNIT) * AXIS_UNIT };
}

/** Returns, for each point, the mean of the points within `radius` of it. */
export function calculateMovingAverages(points: ChartPoint[], radius: number): number[] {
  return points.map((_point, index) =>
    meanBy(points.slice(Math.max(0, index - radius), index + radius + 1), point => point.value),
  );
}

/** Drops each tick that is fewer than `minIndexGap` points after the previous visible one. */
export function selectVisibleTicks(ticks: AxisTick[], minIndexGap: number): AxisTick[] {
  const visibleTicks: AxisTick[] = [];
  for (const tick of ticks) {
    const previous = visibleTicks.at(-1);
    if (!previous || tick.index - previous.index >= minIndexGap) visibleTicks.push(tick);
  }
  return visibleTicks;
}
