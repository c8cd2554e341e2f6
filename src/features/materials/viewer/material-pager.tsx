import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Material } from '@/domain/material';

import type { Size } from './frame-geometry';
import { MaterialPage } from './material-page';
import { usePaging } from './use-paging';

/** The pager's approximate share of the window's height, used until its first layout. */
const ESTIMATED_HEIGHT_FRACTION = 0.78;
const PAGE_GAP = 20;

/** Replacing a material's image changes its key, which resets the page's frame and zoom. */
function getPageKey({ id, imageUri }: Material): string {
  return `${id}:${imageUri}`;
}

interface PageSlotProps {
  pageIndex: number;
  pagePitch: number;
  position: SharedValue<number>;
  isCurrent: boolean;
  children: ReactNode;
}

function PageSlot({ pageIndex, pagePitch, position, isCurrent, children }: PageSlotProps) {
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - position.get()) * pagePitch }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, style]}>
      {children}
    </Animated.View>
  );
}

interface MaterialPagerProps {
  materials: readonly Material[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Pages sideways through `materials`. It mounts the current page and one on each side. */
export function MaterialPager({ materials, index, onIndexChange }: MaterialPagerProps) {
  const window = useWindowDimensions();
  const [measuredHeight, setMeasuredHeight] = useState<number | null>(null);
  const page: Size = {
    width: window.width,
    height: measuredHeight ?? window.height * ESTIMATED_HEIGHT_FRACTION,
  };
  const pagePitch = page.width + PAGE_GAP;

  const currentMaterial = materials[index];
  const currentKey = currentMaterial && getPageKey(currentMaterial);
  const [zoomedKey, setZoomedKey] = useState<string | null>(null);
  if (zoomedKey !== null && zoomedKey !== currentKey) setZoomedKey(null);

  const { gesture, position } = usePaging({
    index,
    pageCount: materials.length,
    pagePitch,
    isEnabled: zoomedKey === null,
    onIndexChange,
  });

  function renderPage(pageIndex: number) {
    const material = materials[pageIndex];
    if (!material) return null;
    const key = getPageKey(material);
    const isCurrent = pageIndex === index;
    return (
      <PageSlot
        key={key}
        pageIndex={pageIndex}
        pagePitch={pagePitch}
        position={position}
        isCurrent={isCurrent}
      >
        <MaterialPage
          material={material}
          page={page}
          isCurrent={isCurrent}
          isZoomed={key === zoomedKey}
          onZoomChange={(isZoomed) => setZoomedKey(isZoomed ? key : null)}
        />
      </PageSlot>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen that is covered by another one can report a height of 0.
          if (layout.height > 0) setMeasuredHeight(layout.height);
        }}
      >
        {[index - 1, index, index + 1].map(renderPage)}
      </View>
    </GestureDetector>
  );
}
