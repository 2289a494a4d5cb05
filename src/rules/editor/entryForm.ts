import { type AnyObjectSchema, mixed, object, string } from 'yup';
import { MAX_CALORIES } from '@/constants/limits';
import type { EntryForm, EntryValues, Table } from '@/types/drafts';
import type { Entry, EntryInput } from '@/types/journal';
import type { Point } from '@/types/geo';
import type { Clock } from '@/types/platform';
import type { MealTime } from '@/types/records';
import { grouped, singleLine } from '@/utils/text';
import {
  finishNotesAndTags,
  NOTES_AND_TAGS,
  requiredName,
} from '../formFields';
import {
  fromWallClock,
  FUTURE_MEAL,
  isFutureMeal,
  wallClock,
} from '../meals/mealTime';
import { savedChoice } from '../places/placeIdentity';
import { parsePrice, priceProblem, priceText } from '../price';
import { canonicalJson } from '../versions';
import { metresBetween } from '../geo';
import { NEAR_METRES } from './preselect';
import { rezoned } from '../meals/redate';
import { offsetAtPlace } from '../places/timeZones';

const parseCalories = (text: string) => parsePrice(text, null);

/** Its context is `now`, and the `currency` in force. */
export const ENTRY_SCHEMA: AnyObjectSchema = object({
  dishName: requiredName('Enter the name of the dish.'),
  rating: mixed().required('Choose a rating.'),
  place: mixed().required('Choose where you ate it.'),
  ...NOTES_AND_TAGS,
  time: mixed<MealTime>().test(
    'past',
    FUTURE_MEAL,
    (time, { options }) => !time || !isFutureMeal(time, options.context?.now),
  ),
  price: string().test('price', (text = '', { options, createError }) => {
    const message = priceProblem(text, options.context?.currency);
    return !message || createError({ message });
  }),
  calories: string()
    .test('whole', 'Enter a whole number, such as 540.', (text = '') =>
      Number.isInteger(parseCalories(text) ?? 0),
    )
    .test(
      'limit',
      `Enter at most ${grouped(MAX_CALORIES)} kcal.`,
      (text = '') => (parseCalories(text) || 0) <= MAX_CALORIES,
    ),
});

export const blankForm = (id: string, time: MealTime): EntryForm => ({
  id,
  original: null,
  dishName: '',
  rating: null,
  notes: '',
  tagNames: [],
  companions: [],
  keepsCompany: false,
  tagText: '',
  price: '',
  currency: null,
  calories: '',
  caloriesSource: 'none',
  time,
  timeSetBy: 'default',
  place: null,
  placeSetBy: 'default',
  pinConfirmed: false,
  begun: time,
  fix: null,
  photos: [],
  clues: [],
  arriving: null,
  estimate: null,
});

/** A stored draft lacks the fields that were added since, and reads them as a blank form has them. */
export function withFormDefaults<Form extends EntryForm>(draft: Form): Form {
  const blank = blankForm(draft.id, draft.time);
  const original = draft.original && { ...blank, ...draft.original };
  return { ...blank, ...draft, original };
}

export const valuesOfEntry = (entry: Entry): EntryValues => ({
  dishName: entry.dishName,
  rating: entry.rating,
  notes: entry.notes,
  tagNames: entry.tags.map(tag => tag.name),
  companions: entry.people.map(person => person.name),
  price: priceText(entry.priceAmount, entry.currency),
  currency: entry.currency,
  calories: String(entry.caloriesEstimate ?? ''),
  caloriesSource: entry.caloriesSource,
  time: { eatenAt: entry.eatenAt, utcOffset: entry.utcOffset },
  place: savedChoice(entry.place),
  photos: entry.photos,
});

export const formOfEntry = (entry: Entry): EntryForm => ({
  ...blankForm(entry.id, valuesOfEntry(entry).time),
  ...valuesOfEntry(entry),
  original: valuesOfEntry(entry),
  timeSetBy: 'user',
  placeSetBy: 'user',
});

export const companyOf = (
  form: Pick<EntryForm, 'companions' | 'keepsCompany'>,
  table: Table | null,
): string[] =>
  form.keepsCompany && table ? table.companions : form.companions;

/** The company that a dish took from its table goes along to a place next door, and no further. */
export function companyOnMoving(
  form: EntryForm,
  table: Table | null,
  to: Point,
): string[] {
  const isNextDoor = form.place && metresBetween(form.place, to) <= NEAR_METRES;
  return form.keepsCompany && !isNextDoor ? [] : companyOf(form, table);
}

/**
 * A time that was typed, or read from a photo that names no zone, is what the clock showed at
 * the place, whichever of the two was chosen first. So is a saved time. "Now" never moves.
 */
export function timeAtPlace(form: EntryForm, clock: Clock): MealTime {
  const { time, timeSetBy, original, place } = form;
  const zone = offsetAtPlace(clock, place);
  const typed = timeSetBy === 'user' && time.eatenAt !== original?.time.eatenAt;
  const zoneless =
    timeSetBy === 'photo' &&
    form.placeSetBy === 'user' &&
    time.utcOffset === clock.utcOffsetAt(time.eatenAt);
  if ((typed || zoneless) && zone(time.eatenAt) !== time.utcOffset) {
    return fromWallClock(wallClock(time), zone);
  }
  return original
    ? rezoned(time, offsetAtPlace(clock, original.place), zone, clock.now())
    : time;
}

/** Null while the dish, rating or place is missing. */
export function entryOfForm(
  form: EntryForm,
  currency: string | null,
): EntryInput | null {
  const { id, rating, place, photos, companions } = form;
  const dishName = singleLine(form.dishName);
  if (!dishName || !rating || !place) {
    return null;
  }
  const priceAmount = parsePrice(form.price, currency);
  const caloriesEstimate = parseCalories(form.calories);
  return {
    id,
    dishName,
    rating,
    place,
    photos,
    companions,
    ...form.time,
    ...finishNotesAndTags(form),
    priceAmount,
    currency: priceAmount === null ? null : currency,
    caloriesEstimate,
    caloriesSource: caloriesEstimate === null ? 'none' : form.caloriesSource,
  };
}

const userPart = (form: EntryForm) =>
  canonicalJson({
    ...form,
    fix: null,
    place: form.placeSetBy === 'default' ? null : form.place,
  });

/** A place that the app preselected is not the user's work. */
export const hasChanged = (form: EntryForm, start: EntryForm): boolean =>
  userPart(form) !== userPart(start);
