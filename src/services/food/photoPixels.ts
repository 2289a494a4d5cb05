import { decode } from 'jpeg-js';
import {
  centreSquare,
  fitsModel,
  stepTowardsModel,
} from '@/rules/food/foodPixels';
import type { Device } from '@/types/platform';

const WORKING_QUALITY = 0.95;

export type PhotoHost = Pick<Device, 'files' | 'images'>;

/** The host shrinks the photo first: decoding it whole in JavaScript takes seconds. */
export async function readModelPixels(
  host: PhotoHost,
  uri: string,
): Promise<Uint8Array> {
  const copy = await host.images.toJpeg(uri, stepTowardsModel, WORKING_QUALITY);
  try {
    if (!fitsModel(copy)) {
      return await readModelPixels(host, copy.uri);
    }
    const jpeg = await host.files.readBytes(copy.uri);
    return centreSquare(decode(jpeg, { useTArray: true, formatAsRGBA: false }));
  } finally {
    await host.files.remove(copy.uri);
  }
}
