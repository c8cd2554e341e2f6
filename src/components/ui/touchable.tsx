import { Pressable, type PressableProps } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';
import { type HapticKind, playHaptic } from '@/lib/haptics';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'onLongPress' | 'style'> {
  onPress: () => void;
  onLongPress?: () => void;
  haptic?: HapticKind;
  // NativeWind does not support Pressable's function form of `style`.
  style?: Exclude<PressableProps['style'], (...args: never[]) => unknown>;
}

/** The base of every control: a button role, press feedback and optional haptics. */
export function Touchable({ onPress, onLongPress, haptic, className, ...props }: TouchableProps) {
  function handlePress() {
    if (haptic) playHaptic(haptic);
    onPress();
  }

  function handleLongPress() {
    playHaptic('impact');
    onLongPress?.();
  }

  return (
    <Pressable
      role="button"
      className={mergeClassNames('active:opacity-70', className)}
      onPress={handlePress}
      onLongPress={onLongPress && handleLongPress}
      {...props}
    />
  );
}
