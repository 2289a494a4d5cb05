import { entrySummaries } from '@/db/entries';
import { dishesAround } from '@/db/meals';
import { findPlace } from '@/db/places/places';
import { sittingsAround } from '@/db/editor/sittings';
import type { Sql } from '@/db/sql';
import { isUnnamed, savedChoice } from '@/rules/places/placeIdentity';
import type { EntryValues, Sitting, Table } from '@/types/drafts';
import type { PlaceChoice } from '@/types/journal';

const DISHES_READ = 40;

/** What a dish at this place and time takes from the meal that it joins. Null if it starts one. */
export async function tableOf(
  db: Sql,
  { place, time }: Pick<EntryValues, 'place' | 'time'>,
): Promise<Table | null> {
  const ids = place?.placeId
    ? await dishesAround(db, place.placeId, time.eatenAt, DISHES_READ)
    : [];
  const lastLoggedFirst = (await entrySummaries(db, ids)).sort(
    (a, b) => b.createdAt - a.createdAt,
  );
  const [last] = lastLoggedFirst;
  return last
    ? {
        dishName: last.dishName,
        currency: lastLoggedFirst.find(dish => dish.currency)?.currency ?? null,
        companions: last.people.map(person => person.name),
        tagNames: last.tags.map(tag => tag.name),
        isUnnamed: isUnnamed(last.place, lastLoggedFirst),
      }
    : null;
}

/** The place of the dish nearest in time to `instant`, within a meal of it, that `fits`. */
export async function placeOfRecentDish(
  db: Sql,
  instant: number,
  fits: (sitting: Sitting) => boolean = () => true,
): Promise<PlaceChoice | null> {
  const sitting = (await sittingsAround(db, instant)).find(fits);
  const place = sitting && (await findPlace(db, sitting.place.id));
  return place ? savedChoice(place) : null;
}
