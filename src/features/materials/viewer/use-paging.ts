import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_DURATION_MS } from '@/constants/tokens';

/** The drag distance that decides between paging and scrolling the note. */
const DIRECTION_THRESHOLD = 12;
/** A release counts as the drag plus this many seconds of travel at its final velocity. */
const PROJECTION_SECONDS = 0.2;
const PAGE_TURN_FRACTION = 0.35;
/** The fraction of a drag that is applied before the first page and after the last. */
const OVERSCROLL_FACTOR = 0.3;
const TIMING = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface PagingOptions {
  index: number;
  pageCount: number;
  /** The distance between the left edges of two adjacent pages. */
  pagePitch: number;
  isEnabled: boolean;
  onIndexChange: (index: number) => void;
}

/** Returns a one-finger swipe `gesture`, and the scroll `position` as a fractional page index. */
export function usePaging({
  index,
  pageCount,
  pagePitch,
  isEnabled,
  onIndexChange,
}: PagingOptions) {
  const position = useSharedValue(index);
  const lastIndex = pageCount - 1;

  useEffect(() => {
    // Only the adjacent pages are mounted, so a longer jump animates from one of them.
    position.set(clamp(position.get(), index - 1, index + 1));
    position.set(withTiming(index, TIMING));
  }, [index, position]);

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    // A second finger fails the swipe, which leaves the touch to the pinch.
    .maxPointers(1)
    .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .onChange(({ changeX }) => {
      const isOverscrolled = position.get() < 0 || position.get() > lastIndex;
      const change = (changeX / pagePitch) * (isOverscrolled ? OVERSCROLL_FACTOR : 1);
      position.set(clamp(position.get() - change, index - 1, index + 1));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const travel = (translationX + velocityX * PROJECTION_SECONDS) / pagePitch;
      const step = isCompleted && Math.abs(travel) > PAGE_TURN_FRACTION ? -Math.sign(travel) : 0;
      const targetIndex = clamp(index + step, 0, lastIndex);
      position.set(withTiming(targetIndex, TIMING));
      if (targetIndex !== index) scheduleOnRN(onIndexChange, targetIndex);
    });

  return { gesture, position };
}
