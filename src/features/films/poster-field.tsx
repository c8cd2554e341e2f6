import { ActivityIndicator } from 'react-native';

import { useImagePicker } from '@/components/image-picking/use-image-picker';
import { useOverlay } from '@/components/overlay/use-overlay';
import { Icon } from '@/components/ui/icon';
import { Picture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';
import { useColors } from '@/components/ui/theme-scope';
import { Touchable } from '@/components/ui/touchable';
import type { ImageDraft } from '@/stores/image-files';

interface PosterFieldProps {
  uri: string | null;
  isDownloading: boolean;
  onChange: (draft: ImageDraft | null) => void;
}

const FRAME_CLASS_NAME =
  'h-36 w-24 items-center justify-center gap-1 overflow-hidden rounded-image bg-surfaceMuted';

export function PosterField({ uri, isDownloading, onChange }: PosterFieldProps) {
  const colors = useColors();
  const { showMenu } = useOverlay();
  const pickImage = useImagePicker();

  async function pickPoster() {
    const pickedUri = await pickImage('library');
    if (pickedUri !== null) onChange({ kind: 'temporary', uri: pickedUri });
  }

  function showPosterMenu() {
    showMenu({
      title: 'Poster',
      items: [
        { label: 'Choose another', icon: 'images', onPress: () => void pickPoster() },
        {
          label: 'Remove poster',
          icon: 'delete',
          isDestructive: true,
          onPress: () => onChange(null),
        },
      ],
    });
  }

  if (uri !== null) {
    return (
      <Touchable aria-label="Change poster" className={FRAME_CLASS_NAME} onPress={showPosterMenu}>
        <Picture uri={uri} className="h-full w-full" />
      </Touchable>
    );
  }
  return (
    <Touchable
      aria-label="Add poster"
      aria-busy={isDownloading}
      className={FRAME_CLASS_NAME}
      onPress={() => void pickPoster()}
    >
      {isDownloading ? (
        <ActivityIndicator aria-hidden color={colors.textMuted} />
      ) : (
        <Icon name="image" size={24} color="textMuted" />
      )}
      <Text variant="label" color="textMuted" className="text-center">
        {isDownloading ? 'Loading' : 'Add poster'}
      </Text>
    </Touchable>
  );
}
