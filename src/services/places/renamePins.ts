import { liveRecords } from '@/db/records';
import type { Writer } from '@/db/writer';
import { isUnnamed, pinName } from '@/rules/places/placeIdentity';
import type { RecordKey } from '@/types/records';
import { groupedBy } from '@/utils/collections';

interface Dish {
  id: string;
  dishName: string;
  placeId: string;
}

/** Given dishes as they were before they were renamed, moved or deleted, names their pins after one that is there. Gives those pins. */
export async function renamePins(writer: Writer, former: readonly Dish[]) {
  const byPlace = groupedBy(former, dish => dish.placeId);
  const renamed: RecordKey[] = [];
  for (const pin of await liveRecords(writer, 'place', 'id', byPlace.keys())) {
    const namesake = byPlace.get(pin.id)?.find(dish => isUnnamed(pin, [dish]));
    if (namesake && !pin.externalId) {
      const dishes = await liveRecords(writer, 'entry', 'ownerId', [pin.id]);
      const heir =
        dishes.find(dish => dish.id === namesake.id) ??
        dishes.find(dish => isUnnamed(pin, [dish])) ??
        dishes[0];
      if (heir) {
        const name = pinName(heir.dishName, pin.city);
        if (name !== pin.name) {
          await writer.make(pin.id, [{ ...pin, name }]);
          renamed.push(pin);
        }
      }
    }
  }
  return renamed;
}
