import { type ReactNode, useDeferredValue, useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { TASK_STATUSES, type TaskStatus } from '@/domain/task';

/** The space on each side of the selected page, in which its neighbours show. */
const PAGE_INSET = 24;
const COLUMN_GAP = 8;

interface ColumnPagerProps {
  status: TaskStatus;
  onChange: (status: TaskStatus) => void;
  renderColumn: (status: TaskStatus) => ReactNode;
}

/** One snapping page per status. It scrolls to `status`, and reports a swipe through `onChange`. */
export function ColumnPager({ status, onChange, renderColumn }: ColumnPagerProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const pageWidth = useWindowDimensions().width - 2 * PAGE_INSET;
  const selectedIndex = TASK_STATUSES.indexOf(status);
  const [initialOffset] = useState({ x: selectedIndex * pageWidth, y: 0 });
  // False in the first render only, so that the selected column is on screen before the others mount.
  const areNeighboursMounted = useDeferredValue(true, false);
  // While `isAnimating`, the pages that pass by on the way to `index` are not reported.
  const positionRef = useRef({ index: selectedIndex, isAnimating: false });

  useEffect(() => {
    if (positionRef.current.index === selectedIndex) return;
    positionRef.current = { index: selectedIndex, isAnimating: true };
    scrollViewRef.current?.scrollTo({ x: selectedIndex * pageWidth, animated: !isMotionReduced });
  }, [selectedIndex, pageWidth, isMotionReduced]);

  const handleScroll: ScrollViewProps['onScroll'] = ({ nativeEvent: { contentOffset } }) => {
    const position = positionRef.current;
    const visibleIndex = Math.round(contentOffset.x / pageWidth);
    const visibleStatus = TASK_STATUSES[visibleIndex];
    if (visibleIndex === position.index) {
      position.isAnimating = false;
    } else if (!position.isAnimating && visibleStatus !== undefined) {
      position.index = visibleIndex;
      onChange(visibleStatus);
    }
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      aria-label="Board"
      horizontal
      pagingEnabled
      snapToInterval={pageWidth}
      decelerationRate="fast"
      disableIntervalMomentum
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      contentOffset={initialOffset}
      className="flex-1 scroll-px-6"
      contentContainerStyle={{ paddingHorizontal: PAGE_INSET }}
      onContentSizeChange={() =>
        scrollViewRef.current?.scrollTo({ x: selectedIndex * pageWidth, animated: false })
      }
      onScrollBeginDrag={() => {
        positionRef.current.isAnimating = false;
      }}
      onScroll={handleScroll}
    >
      {TASK_STATUSES.map((columnStatus) => (
        <View
          key={columnStatus}
          className="h-full"
          style={{ width: pageWidth, paddingHorizontal: COLUMN_GAP / 2 }}
        >
          {(areNeighboursMounted || columnStatus === status) && renderColumn(columnStatus)}
        </View>
      ))}
    </ScrollView>
  );
}
