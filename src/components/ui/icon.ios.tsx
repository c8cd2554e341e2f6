import { SymbolView } from 'expo-symbols';

import { ICON_GLYPHS, type IconProps } from './icon-names';
import { useColors } from './theme-scope';

/** SF Symbols fill their frame, whereas the Ionicons glyphs that sizes assume have a margin. */
const SYMBOL_SCALE = 0.86;

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const [, symbol] = ICON_GLYPHS[name];
  return (
    <SymbolView
      accessibilityElementsHidden
      name={symbol}
      size={size}
      tintColor={useColors()[color]}
      style={{ transform: [{ scale: SYMBOL_SCALE }] }}
    />
  );
}
