import { useServices } from '@/stores/notebook-context';

import { Picture, type PictureProps } from './ui/picture';

/** A `Picture` of `fileName` in the image directory. */
export function StoredPicture({
  fileName,
  ...props
}: Omit<PictureProps, 'uri'> & { fileName: string }) {
  return <Picture uri={useServices().fileStorage.getUri('images', fileName)} {...props} />;
}
