import type { ImportCounts } from '@/types/importHistory';
import type {
  ImportPlace,
  ImportRow,
  PlannedRow,
  ReviewChoices,
  RowOutcome,
  StarsAnswer,
} from '@/types/imports';
import { dayLabel } from '@/rules/labels';
import { statedDay } from './dates';
import { starsByStanding } from './ratings';

/** For a row that the journal lacks. */
export function newOutcome(
  row: ImportRow,
  place: ImportPlace | null,
): RowOutcome {
  if (row.isEaten && !row.rating) {
    return 'needs-stars';
  }
  return !place ? 'needs-pin' : row.rating ? 'entry' : 'want-to-try';
}

const LEFT_OUT: RowOutcome[] = ['duplicate', 'skipped', 'needs-stars'];

export const isImportable = ({ outcome }: PlannedRow): boolean =>
  !LEFT_OUT.includes(outcome);

export const isNew = (planned: PlannedRow): boolean =>
  isImportable(planned) && planned.outcome !== 'changed';

export const isTickedAtFirst = (planned: PlannedRow): boolean =>
  planned.outcome === 'changed' ||
  (isImportable(planned) && planned.row.isFood && !planned.wasDeleted);

export const isTicked = (planned: PlannedRow, ticks: ReviewChoices['ticks']) =>
  isImportable(planned) && (ticks.get(planned.id) ?? isTickedAtFirst(planned));

/** The meals that the question about stars is for. */
export const unratedMeals = (plan: readonly PlannedRow[]): PlannedRow[] =>
  plan.filter(({ outcome }) => outcome === 'needs-stars');

function withStars(row: ImportRow, stars?: StarsAnswer): ImportRow {
  if (stars === 'want-to-try') {
    // Its date is not when the wish began.
    const date = row.time && `Date: ${dayLabel(statedDay(row.time))}`;
    const notes = [row.notes, date].filter(Boolean).join('\n');
    return { ...row, isEaten: false, time: null, notes };
  }
  if (stars === 'by-rank') {
    return { ...row, rating: starsByStanding(row.standing ?? 0.5) };
  }
  return typeof stars === 'number' ? { ...row, rating: stars } : row;
}

/** The row with the stars and the place that the user chose for it. */
export function withChoices(
  planned: PlannedRow,
  { stars, places }: Pick<ReviewChoices, 'stars' | 'places'>,
): PlannedRow {
  const { outcome, guesses, spot, tipId } = planned;
  const id = places.get(spot);
  const place =
    id === null && guesses.length
      ? null
      : (guesses.find(guess => guess.record.id === id) ?? planned.place);
  if (place === planned.place && outcome !== 'needs-stars') {
    return planned;
  }
  if (outcome === 'duplicate' || outcome === 'changed') {
    const isChanged = planned.change || (tipId && place);
    return { ...planned, place, outcome: isChanged ? 'changed' : 'duplicate' };
  }
  const row =
    outcome === 'needs-stars' ? withStars(planned.row, stars) : planned.row;
  return { ...planned, row, place, outcome: newOutcome(row, place) };
}

/** Entries and changes count by the row, and the others by the place. */
export function countOutcomes(rows: readonly PlannedRow[]): ImportCounts {
  const counts = { entries: 0, changed: 0 };
  const [wishes, waiting] = [new Set<unknown>(), new Set<string>()];
  for (const { outcome, place, spot } of rows) {
    if (outcome === 'entry' || outcome === 'changed') {
      counts[outcome === 'entry' ? 'entries' : 'changed']++;
    } else if (outcome === 'needs-pin') {
      waiting.add(spot);
    } else if (outcome === 'want-to-try' && !place?.isVisited) {
      wishes.add(place);
    }
  }
  return { ...counts, wishes: wishes.size, waiting: waiting.size };
}

const canBePlaced = (planned: PlannedRow) =>
  planned.guesses.length > 0 &&
  (isNew(planned) || (!!planned.earlier && !!planned.tipId));

/** Its place came from its name, so the user may want to check it. */
export const isMatched = (planned: PlannedRow): boolean =>
  !!planned.place && canBePlaced(planned);

export const hasGuesses = (planned: PlannedRow): boolean =>
  !planned.place && canBePlaced(planned);

export const ROW_FILTERS = {
  All: () => true,
  Changed: ({ outcome }) => outcome === 'changed',
  Guesses: hasGuesses,
  Matched: isMatched,
  'Not on the map': ({ outcome, row }) => outcome === 'needs-pin' && row.isFood,
  'Not food': planned => !planned.row.isFood && isNew(planned),
  Adjusted: planned => planned.row.remarks.length > 0 && isImportable(planned),
  'Left out': planned => !isImportable(planned),
} satisfies Record<string, (planned: PlannedRow) => boolean>;

export type RowFilter = keyof typeof ROW_FILTERS;
