import nativewindPreset from 'nativewind/preset';
import { DARK_COLORS } from './src/theme/colors';
import { FONT_FAMILIES } from './src/theme/fonts';

export default {
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}'] },
  presets: [nativewindPreset],
  darkMode: 'class',
  // Each weight is a font family of its own, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(DARK_COLORS).map(token => [token, `var(--${token})`])),
    },
    fontFamily: FONT_FAMILIES,
    extend: { borderRadius: { control: '12px', panel: '16px', card: '22px', sheet: '28px' } },
  },
};
