import type {
  EntryFilter,
  FoundEntry,
  SearchReading,
  WordSpan,
} from '@/types/search';
import { uniqueBy } from '@/utils/collections';
import { dishKey } from './searchText';
import { citySpellings } from '../venues/areaNames';
import { isInRun } from './runs';

/** An offer to swap some words of a search for a filter that means exactly them. */
export interface Narrowing {
  kind: 'family' | 'cuisine' | 'tag' | 'person' | 'city';
  label: string;
  /** The words that are left. */
  text: string;
  filter: EntryFilter;
}

/** One for each family, cuisine, tag, companion and city that the words name in full. */
export function narrowingsOf(
  { words, named }: SearchReading,
  entries: FoundEntry[],
  filter: EntryFilter,
): Narrowing[] {
  const texts = words.map(word => word.text);
  function spanOf(name: string): WordSpan | undefined {
    const parts = dishKey(name).split(' ');
    const start = texts.findIndex((_, from) =>
      parts.every((part, index) => part === texts[from + index]),
    );
    return start < 0 ? undefined : { start, end: start + parts.length };
  }
  const offer = (
    kind: Narrowing['kind'],
    label: string,
    span: WordSpan | undefined,
    changes: Partial<EntryFilter>,
  ) =>
    span
      ? {
          kind,
          label,
          text: texts.filter((_, index) => !isInRun(span, index)).join(' '),
          filter: { ...filter, ...changes },
        }
      : [];

  const areas = uniqueBy(
    entries
      .flatMap(entry => entry.clues ?? [])
      .flatMap(({ city, metro, district, borough, countryCode }) =>
        [city, metro, district, borough].map(name => ({
          city: name,
          countryCode,
        })),
      ),
    area => area.city,
  );
  return uniqueBy(
    [
      ...named.flatMap(({ kind, key, name, ...span }) =>
        offer(kind, `Only ${name}`, span, { [kind]: { key, name } }),
      ),
      ...words
        .flatMap(word => word.tags)
        .flatMap(({ kind, key, name }) =>
          offer(
            kind,
            `${kind === 'person' ? 'With' : 'Tagged'} ${name}`,
            spanOf(name) ??
              (kind === 'person'
                ? name.split(' ').map(spanOf).find(Boolean)
                : undefined),
            {
              tagKeys: [...new Set([...filter.tagKeys, key])],
            },
          ),
        ),
      ...areas.flatMap(({ city, countryCode }) =>
        city
          ? offer(
              'city',
              `In ${city}`,
              citySpellings(city, countryCode).map(spanOf).find(Boolean),
              { city },
            )
          : [],
      ),
    ],
    narrowing => narrowing.label,
  );
}
