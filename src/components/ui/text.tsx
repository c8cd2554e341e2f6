import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorToken,
  type Palette,
  PALETTES,
  TEXT_STYLES,
  type TextVariant,
} from '@/constants/tokens';

import { useThemeScheme } from './theme-scope';

const LARGE_FONT_SIZE = 24;

function createColorStyles(palette: Palette) {
  return StyleSheet.create(
    Object.fromEntries(Object.entries(palette).map(([token, color]) => [token, { color }])),
  );
}

// Every row has several texts, so their styles are created once rather than on each render.
const VARIANT_STYLES = StyleSheet.create(TEXT_STYLES);
const COLOR_STYLES = {
  light: createColorStyles(PALETTES.light),
  dark: createColorStyles(PALETTES.dark),
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  const colorStyles = COLOR_STYLES[useThemeScheme()];
  return (
    <NativeText
      // Large variants grow less than body text, as the platforms' own titles do.
      maxFontSizeMultiplier={TEXT_STYLES[variant].fontSize >= LARGE_FONT_SIZE ? 1.4 : 2}
      style={[VARIANT_STYLES[variant], colorStyles[color], style]}
      {...props}
    />
  );
}
