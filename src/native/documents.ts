import {
  type DocumentPickerOptions,
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { Documents } from '@/types/files';
import { bringIn, newCacheUri } from './cacheFiles';
import { files } from './files';

/** Gives nothing when the user cancels. */
export async function pickFiles(
  options?: DocumentPickerOptions,
): Promise<DocumentPickerResponse[]> {
  try {
    return await pick(options);
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    throw error;
  }
}

export const documents: Documents = {
  async pick() {
    // Any type: phones have no agreed type for GeoJSON or KML, and would grey them out.
    const [picked] = await pickFiles();
    if (!picked) {
      return null;
    }
    const uri = newCacheUri('document');
    await bringIn(picked.uri, uri);
    const size = (await files.stat(uri))?.size ?? 0;
    return { uri, name: picked.name ?? 'Untitled', size };
  },
  async share(uri, mimeType) {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  },
  async shareText(subject, message) {
    await Share.open({ subject, message, failOnCancel: false });
  },
};
