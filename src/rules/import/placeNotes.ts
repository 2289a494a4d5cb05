import type { ImportRow } from '@/types/imports';
import { paragraphsOf } from '../places/notes';
import { priceFormat } from '../price';
import { settlePrice } from './prices';

/** A place has no dish or price of its own, so an unrated row's go into its notes. */
export function wishNotes(row: ImportRow, usualCurrency: string | null) {
  const { priceAmount, currency } = settlePrice(row.price, usualCurrency);
  return [
    row.notes,
    row.dish && `Dish: ${row.dish}`,
    priceAmount !== null &&
      `Price: ${priceAmount ? priceFormat(currency).format(priceAmount) : 'Free'}`,
    row.people && `With: ${row.people.join(', ')}`,
    row.calories !== null && `Calories: ${row.calories}`,
  ]
    .filter(Boolean)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n');
}

/** Adds what the notes do not say yet. */
export function withParagraphs(notes: string, paragraphs: readonly string[]) {
  const present = new Set(paragraphsOf(notes));
  const fresh = [...new Set(paragraphs)].filter(each => !present.has(each));
  return { notes: [notes, ...fresh].filter(Boolean).join('\n\n'), fresh };
}
