import type { PickedDocument } from '@/types/files';
import type { ImportSource } from '@/types/imports';
import type { Device } from '@/types/platform';
import { ExplainedError } from '@/utils/errors';
import type { Pace } from '@/utils/pace';
import { checkSize, UnknownFileError } from '../refusals';
import { readCsv } from './csv';
import { readGeoJson } from './geojson';
import { readGpx } from './gpx';
import { readKml } from './kml';

const CODE_FENCE = /^```\w*|```\s*$/g;
const TEXT_FILE = /\.(?:[ct]sv|txt|kml|gpx|(?:geo)?json)$/i;

function decode(bytes: Uint8Array, name: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw TEXT_FILE.test(name)
      ? new ExplainedError(
          'This file isn’t UTF-8 text. Save it again as UTF-8: in Excel, choose “CSV UTF-8”.',
        )
      : new UnknownFileError();
  }
}

/** Formats are told apart by content, because Google translates its file names. */
export async function readText(
  { files }: Device,
  { uri, name }: Omit<PickedDocument, 'size'>,
  pace: Pace,
): Promise<ImportSource> {
  checkSize((await files.stat(uri))?.size ?? 0);
  const text = decode(await files.readBytes(uri), name).replace(CODE_FENCE, '');
  if (/^\s*(?:\/\/.*\s*)*(?:\{|\[\s*[[\]{"\d])/.test(text)) {
    return readGeoJson(text, pace);
  }
  if (!/^\s*</.test(text)) {
    return readCsv(text, name, pace);
  }
  const root = /<(?:\w+:)?(kml|gpx|Placemark)[\s>]/.exec(text)?.[1];
  if (!root) {
    throw new UnknownFileError();
  }
  return root === 'gpx' ? readGpx(text, pace) : readKml(text, pace);
}
