import { DAY, HOUR, MINUTE } from '@/constants/time';
import { photoFileName } from '@/rules/photoFiles';
import { idFromName, pinChoice } from '@/rules/placeIdentity';
import { type Core, openCore } from '@/services/core';
import { updatePreferences } from '@/services/preferences';
import { saveEntry } from '@/services/entries/saveEntry';
import { storePhoto } from '@/services/photos/photoFiles';
import { saveWish } from '@/services/places/editPlace';
import type { Photo } from '@/types/journal';
import type { Device } from '@/types/platform';
import { showHostNotice } from '../browser/notices';
import { generateJournal } from '../generator/generateJournal';
import type { Errand } from '../settings';
import { drawPicture, type PictureName } from './pictures';
import { SAMPLE_PLACES } from './samplePlaces';
import type { SamplePlace } from './types';

let picturesDrawn = 0;

async function drawPhoto(
  { device }: Core,
  entryId: string,
  name: PictureName,
): Promise<Photo> {
  const id = idFromName(`${entryId}/${name}`);
  const uri = await drawPicture(name, picturesDrawn++);
  const size = await storePhoto(device, id, uri);
  await device.files.remove(uri);
  return { id, ...size, fingerprint: null, localUri: photoFileName(id) };
}

async function addPlace(core: Core, sample: SamplePlace) {
  const place = {
    ...pinChoice(sample, sample.name),
    externalId: `sample:${sample.name}`,
  };
  const utcOffset = Math.round(sample.lng / 15 + 0.2) * 60 || 0;
  const today = Math.floor(core.device.clock.now() / DAY) * DAY;
  if (!sample.dishes.length) {
    await saveWish(core, place, {
      notes: sample.notes ?? '',
      tagNames: sample.tags ?? [],
    });
  }
  for (const [index, dish] of sample.dishes.entries()) {
    const id = idFromName(`${place.externalId}/${index}`);
    const lunch = 13 * HOUR + (sample.name.length - index - utcOffset) * MINUTE;
    await saveEntry(core, {
      id,
      place,
      dishName: dish.dish,
      rating: dish.rating,
      notes: dish.notes ?? '',
      tagNames: dish.tags ?? [],
      priceAmount: dish.price ?? null,
      currency: dish.price === undefined ? null : (sample.currency ?? 'EUR'),
      caloriesEstimate: dish.kcal ?? null,
      caloriesSource: dish.kcal ? 'user' : 'none',
      eatenAt: today - (dish.daysAgo ?? 1) * DAY + lunch,
      utcOffset,
      photos: await Promise.all(
        (dish.pictures ?? []).map(name => drawPhoto(core, id, name)),
      ),
    });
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
  if (errand.kind === 'generate') {
    await generateJournal(core.journal, errand);
  } else {
    for (const place of errand.kind === 'sample'
      ? SAMPLE_PLACES
      : errand.places) {
      await addPlace(core, place);
    }
  }
  await core.journal.close();
  hide();
}
