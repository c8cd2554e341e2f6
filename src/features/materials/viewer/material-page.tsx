import { useState } from 'react';
import { PixelRatio, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { StoredPicture } from '@/components/stored-picture';
import { Perforations } from '@/components/ui/perforations';
import type { Material } from '@/domain/material';

import {
  calculateDecodeScale,
  calculateFrame,
  type Size,
  STRIP_EDGE_HEIGHT,
} from './frame-geometry';
import { MaterialDetails } from './material-details';
import { useZoom } from './use-zoom';
import { MissingPicture } from '../missing-picture';

/** Used until the image has loaded, and for a missing file. */
const DEFAULT_ASPECT_RATIO = 16 / 9;

interface MaterialPageProps {
  material: Material;
  page: Size;
  isCurrent: boolean;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** One material: its image in a film strip, over its details. A zoomed image takes the whole page. */
export function MaterialPage({
  material,
  page,
  isCurrent,
  isZoomed,
  onZoomChange,
}: MaterialPageProps) {
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const isLoaded = aspectRatio !== null;
  const frame = calculateFrame(page, aspectRatio ?? DEFAULT_ASPECT_RATIO);
  const { gesture, imageStyle, detailsStyle } = useZoom({
    frame,
    page,
    isEnabled: isCurrent && isLoaded,
    isZoomed,
    onZoomChange,
  });
  // An image is decoded at its layout size, so a zoomed one is laid out larger and scaled back.
  const decodeScale = isZoomed ? calculateDecodeScale(frame, PixelRatio.get()) : 1;
  const pictureStyle = {
    width: frame.width * decodeScale,
    height: frame.height * decodeScale,
    transform: [{ scale: 1 / decodeScale }],
  };
  // An image role hides its children, so a missing file's message goes without one.
  const imageAccessibilityProps = {
    accessible: true,
    role: 'img',
    'aria-label': material.title,
  } as const;

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View
          aria-hidden={isZoomed}
          style={[{ flex: 1, pointerEvents: isZoomed ? 'none' : 'auto' }, detailsStyle]}
        >
          <View className="bg-background" style={{ marginTop: frame.top - STRIP_EDGE_HEIGHT }}>
            <Perforations />
            <View style={{ height: frame.height }} />
            <Perforations />
          </View>
          <MaterialDetails material={material} isInteractive={isCurrent && !isZoomed} />
        </Animated.View>
        <Animated.View
          style={[{ position: 'absolute', pointerEvents: 'none', ...frame }, imageStyle]}
        >
          <View
            className="flex-1 items-center justify-center"
            {...(isLoaded && imageAccessibilityProps)}
          >
            <StoredPicture
              fileName={material.imageUri}
              contentFit="contain"
              className="bg-surface"
              style={pictureStyle}
              fallback={<MissingPicture hint="Edit the material to choose another one." />}
              onLoad={({ source: { width, height } }) => {
                if (width > 0 && height > 0) setAspectRatio(width / height);
              }}
            />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
