import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

import { Icon } from './icon';

export interface PictureProps
  extends
    Pick<ImageProps, 'blurRadius' | 'contentFit' | 'onLoad'>,
    Pick<ViewProps, 'className' | 'style'> {
  uri: string;
  /** Shown when the file is missing or cannot be decoded. */
  fallback?: ReactNode;
}

const DEFAULT_FALLBACK = <Icon name="image" size={28} color="textMuted" />;

/** A decorative image that fills its frame and is decoded at the frame's size. */
export function Picture({
  uri,
  fallback = DEFAULT_FALLBACK,
  className,
  style,
  ...props
}: PictureProps) {
  // Holding the URI rather than a flag keeps recycled list cells from inheriting the failure.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View
      className={mergeClassNames(
        'items-center justify-center overflow-hidden bg-surfaceMuted',
        className,
      )}
      style={style}
    >
      {failedUri === uri ? (
        fallback
      ) : (
        <Image
          accessibilityLabel=""
          source={{ uri }}
          recyclingKey={uri}
          // The source is already a local file; a disk cache would be a second private copy.
          cachePolicy="memory"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUri(uri)}
          {...props}
        />
      )}
    </View>
  );
}
