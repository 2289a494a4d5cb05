import { blankForm, entryOfForm } from '@/rules/editor/entryForm';
import { pinChoice } from '@/rules/places/placeIdentity';
import type { Core } from '@/services/core';
import { saveEntry } from '@/services/entries/saveEntry';
import { findDish } from '@/services/food/dishTable';
import { learnFromEntry } from '@/services/food/learning';
import {
  nullIfUnreadable,
  readOrigin,
  storeOriginal,
} from '@/services/photos/takeIn';
import type { EntryInput } from '@/types/journal';
import { groupedBy } from '@/utils/collections';
import {
  accuracyFigures,
  type Answer,
  rightAnswers,
  type Share,
} from './accuracy';
import { isFood, type LabelledPhoto } from './labelledPhotos';

/** Answers for these photos from the journal as it now is, with no place to help. */
export type Judge = (photos: LabelledPhoto[]) => Promise<Answer[]>;

async function logPhoto(core: Core, { label, file }: LabelledPhoto) {
  const photo = await readOrigin(core.device, file)
    .then(origin => storeOriginal(core.device, file, origin))
    .catch(nullIfUnreadable);
  const entry =
    photo &&
    entryOfForm(
      {
        ...blankForm(core.device.newId(), { eatenAt: 0, utcOffset: 0 }),
        dishName: label,
        rating: 4,
        place: pinChoice({ lat: 38.7, lng: -9.1 }),
        photos: [photo],
      },
      null,
    );
  if (!entry) {
    throw new Error(`${file} could not be read.`);
  }
  await saveEntry(core, entry);
  await learnFromEntry(core, entry.id);
  return entry;
}

async function saveAll(core: Core, entries: EntryInput[]) {
  for (const entry of entries) {
    await saveEntry(core, entry);
  }
}

/** Logs the first `count` photos of each dish under its folder's name, and judges the rest. */
export async function judgeRemembering(
  core: Core,
  photos: LabelledPhoto[],
  count: number,
  judge: Judge,
) {
  const folders = [...groupedBy(photos.filter(isFood), photo => photo.label)];
  const first = folders.map(([, all]) => all.slice(0, count));
  const rest = photos.filter(photo => !first.flat().includes(photo));
  const food = rest.filter(isFood);
  if (!food.length) {
    throw new Error(
      `No dish has more than ${count} photos, so none is left to judge.`,
    );
  }
  const countRight = async (some: LabelledPhoto[]) =>
    (await rightAnswers(await judge(some))).length;
  const unaided = await countRight(food);

  const dishes = [];
  for (const [index, [label, all]] of folders.entries()) {
    const entries = [];
    for (const photo of first[index] ?? []) {
      entries.push(await logPhoto(core, photo));
    }
    dishes.push({
      entries,
      later: all.slice(count),
      listed: await findDish(label),
      ownName: `House special ${index + 1}`,
    });
  }
  const answers = await judge(rest);

  let amongOthers = 0;
  for (const { entries, later } of dishes) {
    const keys = entries.map(({ id }) => ({ type: 'entry' as const, id }));
    await core.journal.write(writer => writer.remove(null, keys));
    amongOthers += await countRight(later);
    await saveAll(core, entries);
  }

  await saveAll(
    core,
    dishes.flatMap(({ entries, ownName }) =>
      entries.map(entry => ({ ...entry, dishName: ownName })),
    ),
  );
  const renamed = await countRight(
    dishes.flatMap(({ later, ownName }) =>
      later.map(photo => ({ ...photo, label: ownName })),
    ),
  );

  const allListed = dishes.every(dish => dish.listed);
  const shares: Share[] = [
    ...(await accuracyFigures(answers, allListed ? 92 : 85)),
    {
      name: 'Right first time under names the table lacks',
      count: renamed,
      of: food.length,
      atLeast: 85,
    },
    {
      name: 'Lost by a dish when only the others are logged',
      count: unaided - amongOthers,
      of: food.length,
      atMost: 3,
    },
  ];
  return { answers, shares };
}
