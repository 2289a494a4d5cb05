import { keepTowns, placesWithoutTown } from '@/db/towns';
import { latestOnly } from '@/utils/async';
import { chunked } from '@/utils/collections';
import { logged } from '@/utils/log';
import type { Core } from '../core';

const PLACES_PER_WRITE = 200;

/** Works out the town of each place that is new, has moved, or was placed by another venue pack. */
export async function findTowns({ device, journal }: Core): Promise<void> {
  const edition = await device.gazetteer.edition();
  const places = await placesWithoutTown(journal, edition);
  for (const step of chunked(places, PLACES_PER_WRITE)) {
    const found: Parameters<typeof keepTowns>[2] = [];
    for (const place of step) {
      found.push({
        ...place,
        town: await device.gazetteer
          .cityAt(place)
          .catch(logged('towns.find', null)),
      });
    }
    await journal.write(writer => keepTowns(writer, edition, found));
  }
}

export function startFindingTowns(core: Core): void {
  const find = latestOnly(() => findTowns(core).catch(logged('towns.keep')));
  core.journal.subscribe(({ topics }) => topics.has('places') && find());
  find();
}
