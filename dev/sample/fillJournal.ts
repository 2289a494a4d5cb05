import { DAY, MINUTE } from '@/constants/time';
import { fromWallClock, localDay, mealTimeAt } from '@/rules/meals/mealTime';
import { photoFileName } from '@/rules/photos/photoFiles';
import { idFromName, pinChoice } from '@/rules/places/placeIdentity';
import { offsetAtPlace } from '@/rules/places/timeZones';
import { type Core, openCore } from '@/services/core';
import { updatePreferences } from '@/services/preferences';
import { saveEntry } from '@/services/entries/saveEntry';
import {
  photoUri,
  storePhoto,
  thumbnailUri,
} from '@/services/photos/photoFiles';
import { changePlace, saveWish } from '@/services/places/editPlace';
import { saveTip } from '@/services/tips/editTip';
import { findTowns } from '@/services/places/towns';
import type { Photo } from '@/types/journal';
import type { Device } from '@/types/platform';
import type { MealTime } from '@/types/records';
import { showHostNotice } from '../browser/notices';
import { generateJournal } from '../generator/generateJournal';
import type { Errand } from '../settings';
import { drawPicture, type PictureName } from './pictures';
import { SAMPLE_PLACES, SAMPLE_TIPS } from './samplePlaces';
import type { SampleDish, SamplePlace } from './types';

const TABLECLOTHS_PER_PICTURE = 2;

/** Gives a function that makes a photo. Drawing is slow, so it copies those that it has drawn. */
function createPhotographer({ device }: Core) {
  const drawn = new Map<string, Photo>();
  const uses = new Map<PictureName, number>();
  return async (entryId: string, name: PictureName): Promise<Photo> => {
    const id = idFromName(`${entryId}/${name}`);
    const file = { id, fingerprint: null, localUri: photoFileName(id) };
    const use = uses.get(name) ?? 0;
    uses.set(name, use + 1);
    const key = `${name} ${use % TABLECLOTHS_PER_PICTURE}`;
    const earlier = drawn.get(key);
    if (earlier) {
      for (const uriOf of [photoUri, thumbnailUri]) {
        await device.files.copy(uriOf(device, earlier.id), uriOf(device, id));
      }
      return { ...earlier, ...file };
    }
    const uri = await drawPicture(name, drawn.size);
    const photo = { ...file, ...(await storePhoto(device, id, uri)) };
    await device.files.remove(uri);
    drawn.set(key, photo);
    return photo;
  };
}

function timeOf(
  { device }: Core,
  sample: SamplePlace,
  dish: SampleDish,
): MealTime {
  const { now, utcOffsetAt } = device.clock;
  const today = Date.parse(localDay(mealTimeAt(now(), utcOffsetAt)));
  const day = localDay({
    eatenAt: today - (dish.daysAgo ?? 1) * DAY,
    utcOffset: 0,
  });
  const seated = fromWallClock(
    `${day}T${dish.clock ?? '13:00'}`,
    offsetAtPlace(device.clock, sample),
  );
  const minutes =
    dish.course === undefined
      ? sample.name.length - sample.dishes.indexOf(dish)
      : 10 * dish.course;
  return { ...seated, eatenAt: seated.eatenAt + minutes * MINUTE };
}

async function addPlaces(core: Core, samples: SamplePlace[]) {
  const photograph = createPhotographer(core);
  for (const sample of samples) {
    const hide = showHostNotice(
      `Filling the journal: place ${samples.indexOf(sample) + 1} of ${samples.length}`,
      { stay: true },
    );
    const { notes = '', tags: tagNames = [], cuisine, latinName } = sample;
    const place = {
      ...pinChoice(sample, sample.name),
      externalId: `sample:${sample.name}`,
      category: sample.category ?? (cuisine ? 'restaurant' : null),
      cuisine,
      latinName,
    };
    for (const [index, dish] of sample.dishes.entries()) {
      const id = idFromName(`${place.externalId}/${index}`);
      await saveEntry(core, {
        id,
        place,
        dishName: dish.dish,
        rating: dish.rating,
        notes: dish.notes ?? '',
        tagNames: dish.tags ?? [],
        companions: dish.companions,
        priceAmount: dish.price ?? null,
        currency: dish.price === undefined ? null : (sample.currency ?? 'EUR'),
        caloriesEstimate: dish.kcal ?? null,
        caloriesSource: dish.kcal ? 'user' : 'none',
        ...timeOf(core, sample, dish),
        photos: await Promise.all(
          (dish.pictures ?? []).map(name => photograph(id, name)),
        ),
      });
    }
    if (!sample.dishes.length) {
      await saveWish(core, place, { notes, tagNames });
    } else if (sample.home || sample.favourite) {
      await changePlace(core, idFromName(place.externalId), {
        notes,
        isHome: !!sample.home,
        isFavorite: !!sample.favourite,
      });
    }
    hide();
  }
}

/** Adds to the journal through the app's own services, before the app opens it. */
export async function fillJournal(
  device: Device,
  errand: Exclude<Errand, { kind: 'reset' | 'mishap' }>,
) {
  const hide = showHostNotice('Filling the journal…', { stay: true });
  const core = await openCore(device);
  // As a first launch would, or the app takes the journal for one from a phone's backup.
  await updatePreferences(core, {});
  // Waiting for the disk after every entry is slow, and nothing here is precious.
  await core.journal.run('PRAGMA synchronous = OFF');
  await core.journal.run('PRAGMA journal_mode = MEMORY');
  if (errand.kind === 'generate') {
    await generateJournal(core.journal, errand);
    await findTowns(core);
  } else if (errand.kind === 'places') {
    await addPlaces(core, errand.places);
  } else {
    await addPlaces(core, SAMPLE_PLACES);
    for (const tip of SAMPLE_TIPS) {
      await saveTip(core, tip);
    }
  }
  await core.journal.run('PRAGMA synchronous = FULL');
  await core.journal.run('PRAGMA journal_mode = DELETE');
  await core.journal.close();
  hide();
}
