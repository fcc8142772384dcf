import { COLORS_BY_SCHEME, DARK_COLORS } from './colors';

const SURFACE_TOKENS = ['background', 'card', 'cardRaised'];
const TEXT_TOKENS = Object.keys(DARK_COLORS).filter(token =>
  /^(foreground|position|grade)|Text$|^(positive|negative)$/.test(token),
);

/** WCAG 2 relative luminance. */
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(COLORS_BY_SCHEME))(
  'text has a contrast of 4.5 in the %s theme',
  (_scheme, colors) => {
    const pairs = [
      ...TEXT_TOKENS.flatMap(text => SURFACE_TOKENS.map(surface => [text, surface])),
      ['onPrimary', 'primary'],
      ['onPrimary', 'destructive'],
      ['onHighlight', 'highlight'],
    ];

    expect(pairs.filter(([text, surface]) => calculateContrast(colors[text], colors[surface]) < 4.5)).toEqual(
      [],
    );
  },
);
