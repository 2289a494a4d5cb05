import { decode } from 'jpeg-js';
import { FOOD_MODEL } from '@/constants/foodModel';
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
  edge: number = FOOD_MODEL.edge,
): Promise<Uint8Array> {
  const copy = await host.images.toJpeg(
    uri,
    size => stepTowardsModel(size, edge),
    WORKING_QUALITY,
  );
  try {
    if (!fitsModel(copy, edge)) {
      return await readModelPixels(host, copy.uri, edge);
    }
    const jpeg = await host.files.readBytes(copy.uri);
    return centreSquare(
      decode(jpeg, { useTArray: true, formatAsRGBA: false }),
      edge,
    );
  } finally {
    await host.files.remove(copy.uri);
  }
}
