import { DAY, MINUTE } from '@/constants/time';
import { fromWallClock, localDay, mealTimeAt } from '@/rules/meals/mealTime';
import { photoFileName } from '@/rules/photos/photoFiles';
import { idFromName, pinChoice } from '@/rules/places/placeIdentity';
import { offsetAtPlace } from '@/rules/places/timeZones';
import { type Core, openCore } from '@/services/core';
import { updatePreferences } from '@/services/preferences';
import { saveEntry } from '@/services/entries/saveEntry';
import { photoUri, thumbnailUri } from '@/services/photos/photoFiles';
import { changePlace, saveWish } from '@/services/places/editPlace';
import { saveTip } from '@/services/tips/editTip';
import { findTowns } from '@/services/places/towns';
import type { Photo } from '@/types/journal';
import type { Device } from '@/types/platform';
import type { MealTime } from '@/types/records';
import type { SqlDriver } from '@/types/sql';
import { showHostNotice } from '../browser/notices';
import { generateJournal } from '../generator/generateJournal';
import type { Errand } from '../settings';
import { drawPicture, PICTURE_SIZE, type PictureName } from './pictures';
import { SAMPLE_PLACES, SAMPLE_TIPS } from './samplePlaces';
import type { SampleDish, SamplePlace } from './types';

const TABLECLOTHS_PER_PICTURE = 2;

/** Makes photos, whose files are written in the background. Drawing is slow, so pictures are used again. */
function createPhotographer({ device }: Core) {
  const drawn = new Map<string, ReturnType<typeof drawPicture>>();
  const uses = new Map<PictureName, number>();
  const writes: Promise<void>[] = [];
  async function develop(id: string, name: PictureName) {
    const use = uses.get(name) ?? 0;
    uses.set(name, use + 1);
    const key = `${name} ${use % TABLECLOTHS_PER_PICTURE}`;
    const picture = drawn.get(key) ?? drawPicture(name, drawn.size);
    drawn.set(key, picture);
    const { photo, thumbnail } = await picture;
    await device.files.writeBytes(photoUri(device, id), photo);
    await device.files.writeBytes(thumbnailUri(device, id), thumbnail);
  }
  return {
    take(entryId: string, name: PictureName): Photo {
      const id = idFromName(`${entryId}/${name}`);
      writes.push(develop(id, name));
      return {
        id,
        ...PICTURE_SIZE,
        fingerprint: null,
        localUri: photoFileName(id),
      };
    },
    finish: () => Promise.all(writes),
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
  const photographer = createPhotographer(core);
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
        photos: (dish.pictures ?? []).map(name => photographer.take(id, name)),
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
  await photographer.finish();
}

/** A commit is slow in a browser, so all the writes share one, on closing. */
function committingOnce(driver: SqlDriver): SqlDriver {
  let hasBegun = false;
  return {
    async execute(sql, params) {
      const begins = sql.startsWith('BEGIN');
      if (sql === 'COMMIT' || (begins && hasBegun)) {
        return [];
      }
      hasBegun ||= begins;
      return driver.execute(sql, params);
    },
    async close() {
      if (hasBegun) {
        await driver.execute('COMMIT', []);
      }
    },
  };
}

/** Adds to the journal through the app's own services, before the app opens it. */
export async function fillJournal(
  device: Device,
  errand: Exclude<Errand, { kind: 'reset' | 'mishap' }>,
) {
  const hide = showHostNotice('Filling the journal…', { stay: true });
  const core = await openCore({
    ...device,
    openDatabase: () => device.openDatabase().then(committingOnce),
  });
  // As a first launch would, or the app takes the journal for one from a phone's backup.
  await updatePreferences(core, {});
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
  await core.journal.close();
  hide();
}
