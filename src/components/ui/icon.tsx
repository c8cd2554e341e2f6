import Ionicons from '@expo/vector-icons/Ionicons';

import { ICON_GLYPHS, type IconProps } from './icon-names';
import { useColors } from './theme-scope';

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const [ionicon] = ICON_GLYPHS[name];
  return <Ionicons aria-hidden name={ionicon} size={size} color={useColors()[color]} />;
}
