import { selectPlaces } from '@/db/places/places';
import { clause } from '@/db/sql';
import { pinChoice } from '@/rules/places/placeIdentity';
import {
  saveForm,
  startEditing,
  startNextDish,
} from '@/services/editor/drafts';
import { addPhotos } from '@/services/editor/formPhotos';
import { takeFix } from '@/services/editor/guessSetting';
import { makeTestPhoto } from '../../dev/node/testPhoto';
import { LISBON } from '../support/core';

const METRES_PER_DEGREE = 111_195;

export const stepped = (metres, bearing = 0, from = LISBON) => ({
  lat: from.lat + (metres * Math.cos(bearing)) / METRES_PER_DEGREE,
  lng:
    from.lng +
    (metres * Math.sin(bearing)) /
      METRES_PER_DEGREE /
      Math.cos((from.lat * Math.PI) / 180),
});

export const venueAt = (name, point) => ({
  ...pinChoice(point, name),
  externalId: `test:${name}`,
});

export const ramenBar = venueAt('Ramen bar', stepped(34));
export const chosen = place => ({ place, placeSetBy: 'user' });

export const placeNames = async core =>
  (await selectPlaces(core.journal, clause('TRUE'))).map(place => place.name);

/** The editor without its screen: the same services over a form held in memory. */
function editorOn(core, start) {
  let values = start.form;
  const editor = {
    start,
    read: () => values,
    change(changes) {
      values = { ...values, ...changes };
    },
    locate: (point, accuracy = 10) =>
      takeFix(core, editor, {
        ...point,
        accuracy,
        takenAt: core.device.clock.now(),
      }),
    async pick(...photos) {
      core.device.photoInput.pickPhotos = async () => ({
        status: 'picked',
        uris: await pickedFiles(core, photos),
      });
      return addPhotos(core, editor, 'library', () => {});
    },
    async save(changes = {}) {
      editor.change({
        dishName: values.dishName || 'Gyoza',
        rating: values.rating ?? 4,
        ...changes,
      });
      await saveForm(core, values);
      core.device.clock.advance(1000);
      return values;
    },
    next: async () => editorOn(core, await startNextDish(core, values)),
  };
  return editor;
}

export const openEditor = async (core, target = {}) =>
  editorOn(core, await startEditing(core, target));

/** Taps "+" with the phone at `point`. */
export async function plus(core, point = LISBON, accuracy = 10) {
  const editor = await openEditor(core);
  await editor.locate(point, accuracy);
  return editor;
}

export async function pickedFiles({ device }, photos) {
  const uris = photos.map(
    () => `${device.files.cacheFolder}/picked/${device.newId()}.jpg`,
  );
  for (const [index, photo] of photos.entries()) {
    await device.files.writeBytes(
      uris[index],
      await makeTestPhoto({ width: 40, height: 30, ...photo }),
    );
  }
  return uris;
}
