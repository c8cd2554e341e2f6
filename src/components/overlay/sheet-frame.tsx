import { type ReactNode, useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, {
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCRIM_COLOR, TRANSITION_DURATION_MS } from '@/constants/tokens';

import { Touchable } from '../ui/touchable';

const ENTER_DISTANCE = 320;
const DISMISS_DISTANCE = 72;
/** Longer than the interval between the taps of a double tap. */
const TOUCH_BLOCK_DURATION_MS = 350;
const TIMING = { duration: TRANSITION_DURATION_MS };

/** Consumes the back button even without `onPress`, so the screen under the sheet stays. */
function useAndroidBackButton(onPress: (() => void) | undefined) {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress?.();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}

/** Covers a new sheet, so that the second tap of a double tap reaches none of its controls. */
function TouchBlocker() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), TOUCH_BLOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

interface SheetFrameProps {
  /** Absent when only the sheet's own controls can close it. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** A bottom sheet over a scrim. It stays above the keyboard and shrinks `children` to fit. */
export function SheetFrame({ onDismiss, children }: SheetFrameProps) {
  const insets = useSafeAreaInsets();
  const keyboard = useReanimatedKeyboardAnimation();
  const offset = useSharedValue(ENTER_DISTANCE);

  useAndroidBackButton(onDismiss);
  useEffect(() => {
    Keyboard.dismiss();
    offset.set(withTiming(0, TIMING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .enabled(onDismiss !== undefined)
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onDismiss?.();
      else offset.set(withTiming(0, TIMING));
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / ENTER_DISTANCE }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  // `keyboard.height` is negative while the keyboard is open.
  const spacerStyle = useAnimatedStyle(() => ({
    height: Math.max(insets.bottom, -keyboard.height.get()) + 12,
  }));

  return (
    <Animated.View
      role="dialog"
      aria-label="Sheet"
      aria-modal
      onAccessibilityEscape={onDismiss}
      exiting={FadeOut.duration(TRANSITION_DURATION_MS / 2)}
      style={[StyleSheet.absoluteFill, { justifyContent: 'flex-end', paddingTop: insets.top + 24 }]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: SCRIM_COLOR }, scrimStyle]}
      >
        {onDismiss && <Touchable aria-label="Dismiss" className="flex-1" onPress={onDismiss} />}
      </Animated.View>
      <Animated.View style={[{ flexShrink: 1 }, panelStyle]}>
        <View className="shrink rounded-t-sheet bg-surface">
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="items-center pb-3.5 pt-2.5">
              {onDismiss && <View className="h-1 w-9 rounded-full bg-chartBar" />}
            </View>
          </GestureDetector>
          {children}
          <Animated.View style={spacerStyle} />
        </View>
      </Animated.View>
      <TouchBlocker />
    </Animated.View>
  );
}
