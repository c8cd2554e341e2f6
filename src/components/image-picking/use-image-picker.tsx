import { useSingleFlight } from '@/hooks/use-single-flight';
import type { ImageSource } from '@/services/image-picker';
import { useActions, useServices } from '@/stores/notebook-context';

import { IMAGE_SOURCE_DETAILS, PermissionSheet } from './permission-sheet';
import { SheetBody } from '../overlay/sheet-body';
import { useOverlay } from '../overlay/use-overlay';
import { OptionRow } from '../ui/option-row';

const IMAGE_SOURCES: readonly ImageSource[] = ['library', 'camera'];

/**
 * Returns a function that picks an image from `source`, or asks for the source when it is omitted.
 * It resolves to the URI of a temporary file, downscaled if need be, or to null when there is none.
 */
export function useImagePicker() {
  const { imagePicker } = useServices();
  const { prepareImage } = useActions();
  const { openSheet, showToast } = useOverlay();
  const runSingleFlight = useSingleFlight();

  async function chooseSource(): Promise<ImageSource | undefined> {
    const isLibraryDenied = (await imagePicker.getPermission('library')) === 'denied';
    return openSheet<ImageSource>((close) =>
      isLibraryDenied ? (
        <PermissionSheet deniedSource="library" alternativeSource="camera" close={close} />
      ) : (
        <SheetBody title="Add a picture" message="Movie Notes keeps its own private copy.">
          {IMAGE_SOURCES.map((source) => (
            <OptionRow
              key={source}
              icon={IMAGE_SOURCE_DETAILS[source].icon}
              label={IMAGE_SOURCE_DETAILS[source].actionLabel}
              onPress={() => close(source)}
            />
          ))}
        </SheetBody>
      ),
    );
  }

  async function pickFromSource(source: ImageSource): Promise<string | null> {
    if (!(await imagePicker.requestPermission(source))) {
      await openSheet<ImageSource>((close) => (
        <PermissionSheet deniedSource={source} close={close} />
      ));
      return null;
    }
    const image = await imagePicker.pickImage(source);
    return image && prepareImage(image);
  }

  async function pickImage(source?: ImageSource): Promise<string | null> {
    try {
      const chosenSource = source ?? (await chooseSource());
      return chosenSource ? await pickFromSource(chosenSource) : null;
    } catch {
      showToast({ message: 'Couldn’t open that picture. Try another one.', isError: true });
      return null;
    }
  }

  return async (source?: ImageSource) => (await runSingleFlight(() => pickImage(source))) ?? null;
}
