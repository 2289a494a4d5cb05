import { MINUTE } from '@/constants/time';
import { findEntry } from '@/db/entries';
import { fromWallClock, wallClock } from '@/rules/meals/mealTime';
import { pinChoice } from '@/rules/places/placeIdentity';
import {
  addPhotos,
  removePhoto,
  resumePhotos,
} from '@/services/editor/formPhotos';
import { clearStalePicks } from '@/services/roll/picks';
import { makeTestPhoto } from '../../dev/node/testPhoto';
import { LISBON, openTestCore } from '../support/core';
import { openEditor, placeNames, plus, stepped, venueAt } from './support';

const TOKYO = {
  taken: '2010:04:03 19:30:00',
  position: { lat: 35.6717, lng: 139.765 },
};
const ROME = {
  taken: '2024:06:09 13:10:00',
  position: { lat: 41.8902, lng: 12.4702 },
};
const never = () => new Promise(() => {});

let core;
beforeEach(async () => {
  core = await openTestCore();
});

describe('what a photo says', () => {
  test('goes with it: date, place and currency', async () => {
    const editor = await plus(core);
    const { time } = editor.read();
    await editor.pick(TOKYO);
    expect(wallClock(editor.read().time)).toBe('2010-04-03T19:30');

    await removePhoto(core, editor, editor.read().photos[0].id);
    expect(editor.read()).toMatchObject({ time, place: pinChoice(LISBON) });

    await editor.pick(ROME);
    const entry = await findEntry(
      core.journal,
      (await editor.save({ price: '12' })).id,
    );
    expect([wallClock(entry), entry.currency]).toEqual([
      '2024-06-09T13:10',
      'EUR',
    ]);
    expect(entry.place.lng).toBeCloseTo(ROME.position.lng);
  });

  test('passes to the next photo, but never over the user’s choice', async () => {
    const editor = await plus(core);
    await editor.pick(TOKYO, ROME);
    const place = venueAt('Mine', LISBON);
    editor.change({ place, placeSetBy: 'user' });
    await removePhoto(core, editor, editor.read().photos[0].id);
    expect([wallClock(editor.read().time), editor.read().place]).toEqual([
      '2024-06-09T13:10',
      place,
    ]);
  });

  test('is ignored when its date is in the future', async () => {
    const editor = await plus(core);
    await editor.pick({ taken: '2037:01:01 12:00:00' });
    expect(editor.read().time.eatenAt).toBe(core.device.clock.now());
  });

  test('takes a dish away from the table, and its company with it', async () => {
    await (await plus(core)).save({ companions: ['Ana'] });
    const editor = await plus(core);
    await editor.pick(TOKYO);
    expect(
      (await findEntry(core.journal, (await editor.save()).id)).people,
    ).toEqual([]);
  });

  test('does not redate a dish added by "Save and add another"', async () => {
    const first = await plus(core);
    const { time } = await first.save();
    const second = await first.next();
    await second.pick(TOKYO);
    expect(second.read()).toMatchObject({ time, place: LISBON });
  });

  test('gathers an old meal at one place, dish by dish', async () => {
    for (const metres of [0, 45]) {
      const editor = await plus(core);
      await editor.pick({
        ...ROME,
        position: stepped(metres, 0, ROME.position),
      });
      await editor.save();
    }
    expect(await placeNames(core)).toHaveLength(1);
  });
});

test('a typed time is the clock at the place, while "now" stays the instant that it is', async () => {
  const abroad = {
    place: venueAt('Ginza', TOKYO.position),
    placeSetBy: 'user',
  };
  const typed = await (
    await plus(core)
  ).save({
    ...abroad,
    time: fromWallClock('2024-04-03T19:30', () => 0),
    timeSetBy: 'user',
  });
  expect(await findEntry(core.journal, typed.id)).toMatchObject({
    eatenAt: Date.UTC(2024, 3, 3, 10, 30),
    utcOffset: 540,
  });

  const untouched = await (await plus(core)).save(abroad);
  expect(await findEntry(core.journal, untouched.id)).toMatchObject(
    untouched.begun,
  );
});

test('no original, with its position, is left behind, even past the limit', async () => {
  const { files } = core.device;
  const message = await (await plus(core)).pick(...Array(11).fill(ROME));
  expect(message).toBe('An entry can have up to 10 photos. 1 was left out.');
  expect(await files.list(`${files.cacheFolder}/picked`)).toEqual([]);
});

describe('an app that is killed', () => {
  /** Stops for ever while the second of three photos is being resized. */
  async function killedWhileAdding() {
    const editor = await plus(core);
    const { images } = core.device;
    const { toJpeg } = images;
    await new Promise(killed => {
      images.toJpeg = (...args) =>
        editor.read().photos.length ? never(killed()) : toJpeg(...args);
      void editor.pick({ width: 10 }, { width: 20, ...ROME }, { width: 30 });
    });
    images.toJpeg = toJpeg;
    return editor.read().id;
  }

  async function relaunch(entryId) {
    core.device.clock.advance(MINUTE);
    await clearStalePicks(core);
    const editor = await openEditor(core, { entryId });
    const message = await resumePhotos(core, editor, editor.read().arriving);
    return { message, ...editor.read() };
  }

  test('carries on with the picked photos, in order', async () => {
    const form = await relaunch(await killedWhileAdding());
    expect(form.photos.map(photo => photo.width)).toEqual([10, 20, 30]);
    expect(form).toMatchObject({
      message: null,
      arriving: null,
      timeSetBy: 'photo',
    });
  });

  test('says how many are missing when the system has emptied the cache', async () => {
    const id = await killedWhileAdding();
    await core.device.files.remove(`${core.device.files.cacheFolder}/picked`);
    expect(await relaunch(id)).toMatchObject({
      photos: [{ width: 10 }],
      message: 'Spoonmark was closed while adding photos, and 2 are missing.',
    });
  });

  test('takes in the shot that the camera saved meanwhile', async () => {
    const { files, photoInput } = core.device;
    const editor = await plus(core);
    await new Promise(killed => {
      photoInput.takePhoto = () => never(killed());
      void addPhotos(core, editor, 'camera', () => {});
    });
    photoInput.abandonedShot = jest.fn().mockImplementationOnce(async () => {
      const uri = `${files.cacheFolder}/picked/shot.jpg`;
      await files.writeBytes(
        uri,
        await makeTestPhoto({ width: 40, height: 8 }),
      );
      return uri;
    });
    expect(await relaunch(editor.read().id)).toMatchObject({
      photos: [{ width: 40 }],
      message: null,
    });

    await clearStalePicks(core);
    expect(photoInput.abandonedShot).toHaveBeenCalledTimes(2);
  });

  test('says so when the camera was open, and keeps the earlier photos', async () => {
    const editor = await plus(core);
    await editor.pick({});
    await new Promise(killed => {
      core.device.photoInput.takePhoto = () => never(killed());
      void addPhotos(core, editor, 'camera', () => {});
    });
    const form = await relaunch(editor.read().id);
    expect(form.photos).toHaveLength(1);
    expect(form.message).toMatch(/closed while the camera was open/);
  });
});
