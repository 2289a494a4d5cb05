import { MAX_NOTES_LENGTH } from '@/constants/limits';
import type { ImportRow } from '@/types/imports';
import { priceLabel } from '@/utils/format';
import { idFromName } from '../placeIdentity';
import { cleanText, shortened } from './cellText';
import { settlePrice } from './prices';

const paragraphsOf = (text: string) => text.split('\n\n').filter(Boolean);

/** Names a paragraph for Undo without keeping a second copy of the user's words. */
const paragraphId = (placeId: string, paragraph: string) =>
  `${placeId} ${idFromName(cleanText(paragraph))}`;

export const placeOfParagraph = (id: string): string => id.split(' ')[0] ?? '';

/** A place has no dish or price of its own, so an unrated row's go into its notes. */
export function wishNotes(row: ImportRow, usualCurrency: string | null) {
  const { priceAmount, currency } = settlePrice(row.price, usualCurrency);
  return [
    row.notes,
    row.dish && `Dish: ${row.dish}`,
    priceAmount !== null && `Price: ${priceLabel(priceAmount, currency)}`,
    row.calories !== null && `Calories: ${row.calories}`,
  ]
    .filter(Boolean)
    .join('\n');
}

export function newParagraphs(notes: string, additions: readonly string[]) {
  const present = new Set(paragraphsOf(notes));
  const offered = new Set(additions.flatMap(paragraphsOf));
  return [...offered].filter(paragraph => !present.has(paragraph));
}

/** Adds what the notes do not say yet. Only the addition is ever cut to fit. */
export function withParagraphs(
  { id, notes }: { id: string; notes: string },
  additions: readonly string[],
) {
  const fresh = newParagraphs(notes, additions);
  const repeated = additions
    .flatMap(paragraphsOf)
    .filter(paragraph => !fresh.includes(paragraph));
  const whole = [notes, ...fresh].filter(Boolean).join('\n\n');
  const fitted = shortened(whole, MAX_NOTES_LENGTH);
  const kept = fitted.startsWith(notes) ? fitted : notes;
  const added = paragraphsOf(kept.slice(notes.length));
  return {
    notes: kept,
    addedIds: added.map(paragraph => paragraphId(id, paragraph)),
    repeatedIds: repeated.map(paragraph => paragraphId(id, paragraph)),
    isCut: kept !== whole,
  };
}

export const withoutParagraphs = (
  { id, notes }: { id: string; notes: string },
  ids: ReadonlySet<string>,
): string =>
  notes
    .split('\n\n')
    .filter(paragraph => !ids.has(paragraphId(id, paragraph)))
    .join('\n\n');
