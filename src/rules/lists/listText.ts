import type { Place } from '@/types/journal';
import type { ListFormat, ListItem } from '@/types/lists';
import {
  kcalLabel,
  mealClockLabel,
  mealDateLabel,
  priceLabel,
} from '@/rules/labels';
import { countedEntries, dotted } from '@/utils/text';
import { mapLink } from '../places/directions';

type Line = string | null | false | undefined;

const nameAndTown = ({ name, latinName, city }: Place) =>
  [latinName ? `${name} (${latinName})` : name, city]
    .filter(Boolean)
    .join(', ');

const standing = ({ meanRating, isWish, closed }: Place) =>
  dotted(
    meanRating !== null && `★ ${meanRating.toFixed(1)}`,
    isWish && 'Not tried yet',
    closed && 'Closed',
  );

function lines(item: ListItem): Line[] {
  switch (item.kind) {
    case 'place':
      return [
        dotted(nameAndTown(item), standing(item)),
        item.toOrder.length > 0 && `Order: ${item.toOrder.join('; ')}`,
        item.notes,
        mapLink(item),
      ];
    case 'tip':
      return [
        dotted(
          [item.name, item.town].filter(Boolean).join(', '),
          'Not tried yet',
        ),
        item.notes,
        item.link,
      ];
    case 'entry':
      return [
        `${item.dishName} ${'★'.repeat(item.rating).padEnd(5, '☆')}`,
        nameAndTown(item.place),
        item.notes,
        mapLink(item.place),
      ];
  }
}

/** What a file says of an item, beyond what the text does. */
const fileFacts = (item: ListItem): string =>
  dotted(
    ...(item.kind === 'entry'
      ? [
          item.place.address,
          `${mealDateLabel(item)}, ${mealClockLabel(item)}`,
          item.priceAmount !== null &&
            priceLabel(item.priceAmount, item.currency),
          item.caloriesEstimate !== null && kcalLabel(item.caloriesEstimate),
        ]
      : [item.address]),
    item.kind === 'place' &&
      item.entryCount > 0 &&
      countedEntries(item.entryCount),
    item.tagNames.length > 0 && `Tags: ${item.tagNames.join(', ')}`,
  );

/** An item for a person to read, with its name on the first line. */
export const itemLines = (item: ListItem, format: ListFormat): string[] =>
  [...lines(item), format !== 'text' && fileFacts(item)].flatMap(
    line => line || [],
  );
