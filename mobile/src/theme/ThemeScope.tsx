import { vars } from 'nativewind';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { COLORS_BY_SCHEME, DARK_COLORS, LIGHT_COLORS, type Colors, type ColorScheme } from './colors';

const VARIABLES_BY_SCHEME = { dark: vars(DARK_COLORS), light: vars(LIGHT_COLORS) };

const SchemeContext = createContext<ColorScheme>('dark');

export function useScheme(): ColorScheme {
  return useContext(SchemeContext);
}

/** For colours that a class name cannot set: SVG, charts and native props. */
export function useColors(): Colors {
  return COLORS_BY_SCHEME[useScheme()];
}

interface ThemeScopeProps {
  scheme: ColorScheme;
  className?: string;
  children: ReactNode;
}

/** A view whose descendants use the colours of `scheme`. */
export function ThemeScope({ scheme, className, children }: ThemeScopeProps): ReactElement {
  return (
    <SchemeContext value={scheme}>
      <View className={className} style={VARIABLES_BY_SCHEME[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}
