import { LULL, SECOND } from '@/constants/time';
import { keepTowns, placesWithoutTown } from '@/db/places/towns';
import { latestOnly, pause } from '@/utils/async';
import { chunked } from '@/utils/collections';
import { logged } from '@/utils/log';
import type { Core } from '../core';
import { whenQuiet } from '../whenQuiet';

const PLACES_PER_WRITE = 25;
/** It rests this many times as long as a write took, which leaves the journal free for a person's saves. */
const REST_PER_WRITE = 4;
const LONGEST_REST = 5 * SECOND;

/** Works out the town of each place that is new, has moved, or was placed by another venue pack. */
export async function findTowns({ device, journal }: Core): Promise<void> {
  const edition = await device.gazetteer.edition();
  const places = await placesWithoutTown(journal, edition);
  let rest = 0;
  for (const step of chunked(places, PLACES_PER_WRITE)) {
    if (rest > 0) {
      await pause(rest);
    }
    const found: Parameters<typeof keepTowns>[2] = [];
    for (const place of step) {
      found.push({
        ...place,
        town: await device.gazetteer
          .cityAt(place)
          .catch(logged('towns.find', null)),
      });
    }
    const start = Date.now();
    await journal.write(writer => keepTowns(writer, edition, found));
    rest = Math.min(LONGEST_REST, (Date.now() - start) * REST_PER_WRITE);
  }
}

export function startFindingTowns(core: Core): void {
  const find = latestOnly(() => findTowns(core).catch(logged('towns.keep')));
  const soon = whenQuiet(core.device, LULL, find);
  core.journal.subscribe(
    ({ topics }) => topics.has('places') && soon.request(),
  );
  find();
}
