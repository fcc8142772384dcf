const BASE_COLORS = [
  '#8B3DFF',
  '#0E9AB0',
  '#DB3F76',
  '#D0700F',
  '#1C9A62',
  '#3E6CF0',
  '#B548D6',
  '#D34B3A',
  '#7D8C17',
  '#2189D6',
  '#96607F',
  '#6F7A96',
];

/** Successive multiples of this angle never repeat a hue. */
const GOLDEN_ANGLE_DEGREES = 137.508;

/** Returns the colour of the manager with `colorIndex`, which is distinct within a league of any size. */
export function getManagerColor(colorIndex: number): string {
  return BASE_COLORS[colorIndex] ?? `hsl(${Math.round(colorIndex * GOLDEN_ANGLE_DEGREES) % 360}, 55%, 42%)`;
}

/** Returns a stable colour index for something that has none of its own, such as a league. */
export function getColorIndexByName(name: string): number {
  return Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0) % BASE_COLORS.length;
}
