import { vars } from 'nativewind';
import { createContext, type ReactNode, use } from 'react';
import { View } from 'react-native';

import { type ColorScheme, type Palette, PALETTES } from '@/constants/tokens';

const ColorSchemeContext = createContext<ColorScheme>('light');

const PALETTE_VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

interface ThemeScopeProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Fills its parent and gives `children` the palette of `scheme`, as class names and `useColors`. */
export function ThemeScope({ scheme, children }: ThemeScopeProps) {
  return (
    <ColorSchemeContext value={scheme}>
      <View className="flex-1" style={PALETTE_VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

export function useThemeScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Palette {
  return PALETTES[useThemeScheme()];
}
