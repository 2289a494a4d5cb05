import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import ExifReader, { type ExpandedTags } from 'exifreader';
import { logError } from '@/utils/log';

export function readTags(bytes: Uint8Array): ExpandedTags {
  try {
    return ExifReader.load(bytes.slice().buffer, {
      expanded: true,
      includeTags: { exif: true, gps: true, xmp: true },
      // Phones have no parser of their own.
      domParser: new DOMParser({ onError: onErrorStopParsing }),
    });
  } catch (error) {
    // Many good pictures have no EXIF, or EXIF that cannot be read.
    logError('photo.exif', error);
    return {};
  }
}
