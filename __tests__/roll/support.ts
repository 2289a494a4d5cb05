import { readRoll } from '@/db/roll/dishes';
import { queuePicks } from '@/services/roll/lifecycle';
import { pickedFolder } from '@/services/roll/picks';
import { prepareMeals } from '@/services/roll/prepareMeals';
import { makeTestPhoto } from '../../dev/node/testPhoto';
import { LISBON } from '../support/core';
import { pictureOf } from '../support/model';

export const north = metres => ({
  ...LISBON,
  lat: LISBON.lat + metres / 111_195,
});

/** A photo from 1 March 2026, a month before the test clock's day. */
export const shot = (clock, position, shows) => ({
  ...(shows && pictureOf(shows)),
  taken: `2026:03:01 ${clock}:00`,
  position,
});

/** Writes a photo, or any bytes, where a picker would. */
export async function picked({ device }, photo) {
  const uri = `${pickedFolder(device.files)}/${device.newId()}.jpg`;
  await device.files.writeBytes(
    uri,
    ArrayBuffer.isView(photo)
      ? photo
      : await makeTestPhoto({ width: 32, height: 24, ...photo }),
  );
  return uri;
}

export const pick = async (core, photos) =>
  queuePicks(core, await Promise.all(photos.map(photo => picked(core, photo))));

export async function addRoll(core, photos) {
  await pick(core, photos);
  await prepareMeals(core);
  return readRoll(core.journal);
}

export const sizes = dishes => dishes.map(dish => dish.photos.length);

export const fileCounts = async ({ device: { files } }) => ({
  photos: (await files.list(files.photoFolder)).length / 2,
  cached: (await files.list(pickedFolder(files))).length,
});

/** Runs `act` just before the nth resize. A photo takes two. */
export function atResize({ device: { images } }, nth, act) {
  const { toJpeg } = images;
  let count = 0;
  images.toJpeg = async (...args) => {
    if (++count === nth) {
      await act();
    }
    return toJpeg(...args);
  };
}
