import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Picture } from '@/components/ui/picture';

import { MissingPicture } from './missing-picture';

interface ImagePreviewProps {
  uri: string;
  onReplace: () => void;
}

/** The editor's picture, uncropped, with the button that replaces it. */
export function ImagePreview({ uri, onReplace }: ImagePreviewProps) {
  return (
    <View>
      <Picture
        uri={uri}
        contentFit="contain"
        className="rounded-control"
        style={{ aspectRatio: 16 / 9 }}
        fallback={<MissingPicture />}
      />
      <Chip
        label="Replace"
        aria-label="Replace picture"
        icon="images"
        className="absolute bottom-1 right-2"
        onPress={onReplace}
      />
    </View>
  );
}
