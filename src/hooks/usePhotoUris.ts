import { useMemo } from 'react';
import { photoUri, thumbnailUri } from '@/services/photos/photoFiles';
import type { Photo } from '@/types/journal';
import { useCore } from './useCore';

/** Both give null for no photo, and for one that is still only in the cloud. */
export function usePhotoUris() {
  const { device } = useCore();
  return useMemo(
    () => ({
      full: (photo?: Photo | null) =>
        photo?.localUri ? photoUri(device, photo.id) : null,
      thumbnail: (photo?: Photo | null) =>
        photo?.localUri ? thumbnailUri(device, photo.id) : null,
    }),
    [device],
  );
}
