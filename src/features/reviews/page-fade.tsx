import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useColors } from '@/components/ui/theme-scope';

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0, height: 20 },
  // Shorter, so that it does not dim a line that is being typed at this edge.
  bottom: { bottom: 0, height: 6 },
});

/** Fades scrolling text into the page colour at one `edge` of its parent. */
export function PageFade({ edge }: { edge: 'top' | 'bottom' }) {
  const { surface } = useColors();
  // The keyword "transparent" is black, which would tint the gradient grey.
  const transparentSurface = `${surface}00`;
  return (
    <LinearGradient
      colors={edge === 'top' ? [surface, transparentSurface] : [transparentSurface, surface]}
      style={[styles.fade, styles[edge]]}
    />
  );
}
