import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_DURATION_MS } from '@/constants/tokens';

import {
  clampOffset,
  type Frame,
  getFrameAxes,
  getOffsetBounds,
  scaleOffset,
  type Size,
} from './frame-geometry';

const DOUBLE_TAP_SCALE = 3;
const MAX_SCALE = 8;
/** A pinch can shrink the image this far; it returns to its frame on release. */
const MIN_PINCH_SCALE = 0.8;
/** A pinch that ends below this scale returns the image to its frame. */
const MIN_ZOOMED_SCALE = 1.1;
const MAX_TAP_DISTANCE = 12;
const TIMING = { duration: TRANSITION_DURATION_MS };

interface ZoomOptions {
  frame: Frame;
  page: Size;
  isEnabled: boolean;
  /** Changing it to false returns the image to `frame`. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Pinch, pan and double-tap zoom on the UI thread. Attach `gesture` to a view of size `page`. */
export function useZoom({ frame, page, isEnabled, isZoomed, onZoomChange }: ZoomOptions) {
  const axes = getFrameAxes(frame, page);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const pinchFocus = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    if (isZoomed) return;
    scale.set(withTiming(1, TIMING));
    offsetX.set(withTiming(0, TIMING));
    offsetY.set(withTiming(0, TIMING));
  }, [isZoomed, scale, offsetX, offsetY]);

  const settleZoom = (targetScale: number, targetX: number, targetY: number) => {
    'worklet';
    scale.set(withTiming(targetScale, TIMING));
    offsetX.set(withTiming(clampOffset(axes.x, targetScale, targetX), TIMING));
    offsetY.set(withTiming(clampOffset(axes.y, targetScale, targetY), TIMING));
    scheduleOnRN(onZoomChange, targetScale > 1);
  };

  const pinch = Gesture.Pinch()
    .enabled(isEnabled)
    .onStart(({ focalX, focalY }) => pinchFocus.set({ x: focalX, y: focalY }))
    .onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
      // The focal point jumps to the remaining finger when the other one lifts.
      if (numberOfPointers < 2) return;
      const nextScale = clamp(scale.get() * scaleChange, MIN_PINCH_SCALE, MAX_SCALE);
      const factor = nextScale / scale.get();
      const { x, y } = pinchFocus.get();
      offsetX.set(scaleOffset(axes.x, offsetX.get(), x, factor) + focalX - x);
      offsetY.set(scaleOffset(axes.y, offsetY.get(), y, factor) + focalY - y);
      scale.set(nextScale);
      pinchFocus.set({ x: focalX, y: focalY });
    })
    .onEnd(() => {
      settleZoom(scale.get() < MIN_ZOOMED_SCALE ? 1 : scale.get(), offsetX.get(), offsetY.get());
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(axes.x, scale.get(), offsetX.get() + changeX));
      offsetY.set(clampOffset(axes.y, scale.get(), offsetY.get() + changeY));
    })
    .onEnd(({ velocityX, velocityY }, isCompleted) => {
      if (!isCompleted) return;
      offsetX.set(withDecay({ velocity: velocityX, clamp: getOffsetBounds(axes.x, scale.get()) }));
      offsetY.set(withDecay({ velocity: velocityY, clamp: getOffsetBounds(axes.y, scale.get()) }));
    });

  const doubleTap = Gesture.Tap()
    .enabled(isEnabled)
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x, y }, isCompleted) => {
      if (!isCompleted) return;
      if (isZoomed) {
        settleZoom(1, 0, 0);
      } else if (y >= frame.top && y <= frame.top + frame.height) {
        settleZoom(
          DOUBLE_TAP_SCALE,
          scaleOffset(axes.x, 0, x, DOUBLE_TAP_SCALE),
          scaleOffset(axes.y, 0, y, DOUBLE_TAP_SCALE),
        );
      }
    });

  const imageStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));
  const detailsStyle = useAnimatedStyle(() => ({
    opacity: clamp((MIN_ZOOMED_SCALE - scale.get()) / (MIN_ZOOMED_SCALE - 1), 0, 1),
  }));

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), imageStyle, detailsStyle };
}
