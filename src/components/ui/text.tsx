import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorToken, TEXT_STYLES, type TextVariant } from '@/constants/tokens';

import { useColors } from './theme-scope';

const LARGE_FONT_SIZE = 24;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  const colors = useColors();
  const textStyle = TEXT_STYLES[variant];
  return (
    <NativeText
      // Large variants grow less than body text, as the platforms' own titles do.
      maxFontSizeMultiplier={textStyle.fontSize >= LARGE_FONT_SIZE ? 1.4 : 2}
      style={[textStyle, { color: colors[color] }, style]}
      {...props}
    />
  );
}
