import type { ImageSource } from '@/services/image-picker';
import { useServices } from '@/stores/notebook-context';

import type { CloseSheet } from '../overlay/overlay-store';
import { SheetBody } from '../overlay/sheet-body';
import { useOverlay } from '../overlay/use-overlay';
import { Button } from '../ui/button';

export const IMAGE_SOURCE_DETAILS = {
  library: {
    icon: 'images',
    actionLabel: 'Choose from library',
    deniedTitle: 'Photo access is off',
    deniedMessage:
      'Allow photos in Settings to choose a picture. Your pictures stay in Movie Notes.',
  },
  camera: {
    icon: 'camera',
    actionLabel: 'Take a photo',
    deniedTitle: 'Camera access is off',
    deniedMessage:
      'Allow the camera in Settings to photograph a shot. Your pictures stay in Movie Notes.',
  },
} as const;

interface PermissionSheetProps {
  deniedSource: ImageSource;
  /** Another source to offer. `close` receives it when the user chooses it. */
  alternativeSource?: ImageSource;
  close: CloseSheet<ImageSource>;
}

export function PermissionSheet({ deniedSource, alternativeSource, close }: PermissionSheetProps) {
  const { openSystemSettings } = useServices();
  const { reportFailure } = useOverlay();
  const { icon, deniedTitle, deniedMessage } = IMAGE_SOURCE_DETAILS[deniedSource];

  function handleOpenSettings() {
    close();
    void reportFailure(
      openSystemSettings(),
      'Couldn’t open Settings. Open it from your home screen.',
    );
  }

  return (
    <SheetBody icon={icon} title={deniedTitle} message={deniedMessage}>
      <Button label="Open Settings" className="mt-1" onPress={handleOpenSettings} />
      {alternativeSource && (
        <Button
          label={IMAGE_SOURCE_DETAILS[alternativeSource].actionLabel}
          variant="secondary"
          onPress={() => close(alternativeSource)}
        />
      )}
      <Button label="Not now" variant="secondary" onPress={() => close()} />
    </SheetBody>
  );
}
