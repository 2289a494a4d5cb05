import type { ImportRow } from '@/types/imports';
import type { AnyRecord, JournalRecord } from '@/types/records';
import { mealClockLabel, priceLabel, starsLabel } from '@/rules/labels';
import { idFromName } from '../places/placeIdentity';
import { isAppStamp, stampedFields } from '../records/stamps';
import { canonicalJson } from '../versions';
import { mealTimeOf, statedDay, timeOnDay } from './dates';
import { settlePrice } from './prices';

export type Meal = JournalRecord<'entry' | 'waitingMeal'>;
type Values = Record<string, unknown>;

export const valueHash = (value: unknown): string =>
  idFromName(canonicalJson(value ?? null)).slice(-12);

/**
 * The fields that a person has set, on any device. Those of a format 1 record are an
 * import's if they have its `format1Stamp`, and so is any value that a correction left.
 */
export function editedFields(record: AnyRecord, format1Stamp = NaN): string[] {
  const { after = {} } = (record as Partial<Meal>).correction ?? {};
  return [...stampedFields(record)]
    .filter(
      ([name, { stamp, value }]) =>
        !isAppStamp(stamp) &&
        stamp !== format1Stamp / 1000 &&
        name !== 'correction' &&
        !(after[name] && after[name] === valueHash(value)),
    )
    .map(([name]) => name);
}

/** Whether a person added or removed a tag link or photo. Undo and corrections only count a stamp up by one. */
export const isPersonsPiece = (
  { updatedAt }: { updatedAt: number },
  format1Stamp = -Infinity,
): boolean =>
  !isAppStamp(updatedAt) && Math.abs(updatedAt - format1Stamp) > 100;

interface Difference {
  /** Its name on screen. */
  name: string;
  values: Values;
  fromTo?: [string, string];
}

const priceText = ({
  priceAmount,
  currency,
}:
  | ReturnType<typeof settlePrice>
  | Pick<JournalRecord<'entry'>, 'priceAmount' | 'currency'>) =>
  priceAmount === null ? 'none' : priceLabel(priceAmount, currency);

function priceDifference(
  meal: Meal,
  { price }: ImportRow,
  usual: string | null,
) {
  const old = meal.type === 'entry' ? meal : settlePrice(meal.price, usual);
  const now = settlePrice(price, old.currency ?? usual);
  if (
    !price ||
    (now.priceAmount === old.priceAmount && now.currency === old.currency)
  ) {
    return null;
  }
  const values = meal.type === 'entry' ? now : { price };
  return {
    name: 'price',
    values,
    fromTo: [priceText(old), priceText(now)],
  } satisfies Difference;
}

/** Read in the meal's own zone, so that only another time of day counts. */
function timeDifference(meal: Meal, { time }: ImportRow) {
  const old = meal.type === 'entry' ? meal : mealTimeOf(meal.time, () => 0);
  const now = time && mealTimeOf(time, () => old.utcOffset);
  const isBareDay =
    time &&
    'reading' in time &&
    time.reading === timeOnDay(statedDay(time)).reading;
  if (!now || isBareDay || now.eatenAt === old.eatenAt) {
    return null;
  }
  const values = meal.type === 'entry' ? { ...now } : { time };
  return {
    name: 'time',
    values,
    fromTo: [mealClockLabel(old), mealClockLabel(now)],
  } satisfies Difference;
}

/** A meal that waits has no links yet, only names. */
const namesDifferences = (meal: JournalRecord<'waitingMeal'>, row: ImportRow) =>
  (['tags', 'people'] as const).flatMap((name): Difference[] => {
    const [now = [], old] = [row[name], meal[name]];
    const differs =
      now.length && [...now].sort().join() !== [...old].sort().join();
    return differs ? [{ name, values: { [name]: now } }] : [];
  });

/** A blank cell erases nothing, since the file may simply lack that column. */
function differences(
  meal: Meal,
  row: ImportRow,
  usual: string | null,
): Difference[] {
  const { rating, notes, calories } = row;
  const isEntry = meal.type === 'entry';
  const all: (Difference | null | false | '')[] = [
    rating &&
      rating !== meal.rating && {
        name: 'rating',
        values: { rating },
        fromTo: [starsLabel(meal.rating), starsLabel(rating)],
      },
    priceDifference(meal, row, usual),
    timeDifference(meal, row),
    notes && notes !== meal.notes && { name: 'notes', values: { notes } },
    calories !== null &&
      calories !== meal.caloriesEstimate && {
        name: 'calories',
        values: {
          caloriesEstimate: calories,
          ...(isEntry && { caloriesSource: 'user' }),
        },
      },
    ...(isEntry ? [] : namesDifferences(meal, row)),
  ];
  return all.filter(difference => !!difference);
}

/** What a row changes in the meal that an earlier import made of it, and what the user's edits keep. */
export function correctionOf(
  meal: Meal,
  row: ImportRow,
  usualCurrency: string | null,
  format1Stamp?: number,
) {
  const all = differences(meal, row, usualCurrency);
  const edited = all.length ? editedFields(meal, format1Stamp) : [];
  const isKept = ({ values }: Difference) =>
    edited.some(name => name in values);
  const made = all.filter(difference => !isKept(difference));
  return {
    values: Object.assign({}, ...made.map(({ values }) => values)) as Values,
    labels: made.map(({ name, fromTo }) =>
      fromTo
        ? `The ${name} was ${fromTo[0]}, and becomes ${fromTo[1]}`
        : `New ${name}`,
    ),
    kept: all.filter(isKept).map(({ name }) => name),
  };
}
