import { useActions, useServices } from '@/stores/notebook-context';

/**
 * Returns a function that deletes the files an earlier launch left. It resolves to the URI of the
 * image that was being picked when Android destroyed the activity, or to null.
 */
export function useLaunchRecovery(): () => Promise<string | null> {
  const { imagePicker } = useServices();
  const { deleteLeftoverFiles, prepareImage } = useActions();
  return async () => {
    const imageUri = await imagePicker
      .getPendingImage()
      .then((image) => image && prepareImage(image))
      .catch(() => null);
    await deleteLeftoverFiles(imageUri ?? undefined);
    return imageUri;
  };
}
