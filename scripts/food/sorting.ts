import sharp from 'sharp';
import { HOUR, MINUTE } from '@/constants/time';
import { rollDishes } from '@/db/roll/dishes';
import { wallClock } from '@/rules/meals/mealTime';
import type { Core } from '@/services/core';
import { discardRoll, queuePicks } from '@/services/roll/lifecycle';
import { pickUri } from '@/services/roll/picks';
import { prepareMeals } from '@/services/roll/prepareMeals';
import { groupedBy } from '@/utils/collections';
import { createRandom } from '../../dev/random';
import type { Share } from './accuracy';
import { isFood, type LabelledPhoto } from './labelledPhotos';

const AT_A_TABLE = 4;
const CROPPED_PHOTOS_OF_A_DISH = 2;
/** As shares of the photo's sides. */
const CROPS = [
  { start: 0, size: 0.8 },
  { start: 0.25, size: 0.7 },
];

type Shot = LabelledPhoto & { crop?: (typeof CROPS)[number] };

/** Seats every photo, each with others of different dishes. */
function tablesOf(folders: LabelledPhoto[][]): LabelledPhoto[][] {
  const random = createRandom(1);
  const piles = folders.map(photos => [...photos]);
  const tables = [];
  while (piles.some(pile => pile.length)) {
    tables.push(
      piles
        .map(pile => ({ pile, rank: pile.length + random.next() }))
        .sort((a, b) => b.rank - a.rank)
        .slice(0, AT_A_TABLE)
        .flatMap(({ pile }) => pile.pop() ?? []),
    );
  }
  return tables;
}

async function takenAt(
  { file, crop = { start: 0, size: 1 } }: Shot,
  reading: string,
) {
  const { width, height } = (await sharp(file).metadata()).autoOrient;
  return sharp(file)
    .autoOrient()
    .extract({
      left: Math.floor(width * crop.start),
      top: Math.floor(height * crop.start),
      width: Math.floor(width * crop.size),
      height: Math.floor(height * crop.size),
    })
    .withExif({
      IFD2: {
        DateTimeOriginal: `${reading.replaceAll('-', ':').replace('T', ' ')}:00`,
      },
    })
    .jpeg({ quality: 95 })
    .toBuffer();
}

/** Hands one sitting's shots to Add from photos, and gives the number of photos in each entry. */
async function sort(core: Core, shots: Shot[]): Promise<number[]> {
  const uris = [];
  for (const [index, shot] of shots.entries()) {
    const eatenAt = Date.UTC(2026, 2, 1) + 13 * HOUR + index * MINUTE;
    const uri = pickUri(core, `${index}.jpg`);
    await core.device.files.writeBytes(
      uri,
      await takenAt(shot, wallClock({ eatenAt, utcOffset: 0 })),
    );
    uris.push(uri);
  }
  await queuePicks(core, uris);
  await prepareMeals(core);
  const dishes = await rollDishes(core.journal);
  await discardRoll(core);
  return dishes.map(dish => dish.photos.length);
}

export async function judgeSorting(
  core: Core,
  photos: LabelledPhoto[],
): Promise<Share[]> {
  const food = photos.filter(isFood);
  const others = photos.filter(photo => !isFood(photo));
  const folders = [...groupedBy(food, photo => photo.label).values()];
  async function sortEach(sittings: Shot[][]) {
    const results = [];
    for (const shots of sittings) {
      results.push({ shots: shots.length, entries: await sort(core, shots) });
    }
    return results;
  }

  const tables = await sortEach(tablesOf(folders));
  const full = tables.filter(({ shots }) => shots === AT_A_TABLE);
  const views = await sortEach(others.map(photo => [photo]));
  const cropped = await sortEach(
    folders
      .flatMap(all => all.slice(0, CROPPED_PHOTOS_OF_A_DISH))
      .map(photo => [photo, ...CROPS.map(crop => ({ ...photo, crop }))]),
  );
  const giving = (entries: number, results: typeof tables) => ({
    count: results.filter(result => result.entries.length === entries).length,
    of: results.length,
  });
  return [
    {
      name: 'Food photos kept',
      count: tables.flatMap(table => table.entries).reduce((a, b) => a + b, 0),
      of: food.length,
      atLeast: 98,
    },
    { name: 'Other photos set aside', ...giving(0, views), atLeast: 95 },
    {
      name: 'Four dishes at a table that make four entries',
      ...giving(AT_A_TABLE, full),
      atLeast: 90,
    },
    {
      name: 'A photo and two crops that make one entry',
      ...giving(1, cropped),
      atLeast: 100,
    },
  ];
}
