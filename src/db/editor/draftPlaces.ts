import { savedChoice } from '@/rules/places/placeIdentity';
import type { EntryForm, EntryValues } from '@/types/drafts';
import { selectPlaces } from '../places/places';
import { clause, LIST, listOf, type Sql } from '../sql';
import { storedRedirects } from '../views/redirects';

/** The drafts, with each saved place as it is now: it may have been renamed, moved or merged. */
export async function withCurrentPlaces<Form extends EntryForm>(
  db: Sql,
  drafts: Form[],
): Promise<Form[]> {
  const ids = drafts
    .flatMap(({ place, original }) => [place, original?.place])
    .flatMap(place => place?.placeId ?? []);
  if (!ids.length) {
    return drafts;
  }
  const redirects = await storedRedirects(db);
  const shownAs = (id: string) => redirects.get(id) ?? id;
  const places = await selectPlaces(
    db,
    clause(`id IN ${LIST}`, listOf(ids.map(shownAs))),
  );
  const choices = new Map(places.map(place => [place.id, savedChoice(place)]));
  function current<Values extends EntryValues>(values: Values): Values {
    const place = choices.get(shownAs(values.place?.placeId ?? ''));
    return place ? { ...values, place } : values;
  }
  return drafts.map(draft => ({
    ...current(draft),
    original: draft.original && current(draft.original),
  }));
}
