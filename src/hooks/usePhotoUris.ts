import { useMemo } from 'react';
import { photoUri, thumbnailUri } from '@/services/photos/photoFiles';
import { wantPhoto } from '@/services/sync/photos/transfers';
import type { Photo } from '@/types/journal';
import { useCore } from './useCore';

/** Both give null for no photo, and for one that is still in the cloud, which sync then fetches first. */
export function usePhotoUris() {
  const core = useCore();
  return useMemo(() => {
    const uriFrom = (locate: typeof photoUri) => (photo?: Photo | null) => {
      if (photo && !photo.localUri) {
        wantPhoto(core, photo.id);
      }
      return photo?.localUri ? locate(core.device, photo.id) : null;
    };
    return { full: uriFrom(photoUri), thumbnail: uriFrom(thumbnailUri) };
  }, [core]);
}
