import type { ClassName, FamilyOption } from '@/types/families';
import { uniqueBy } from '@/utils/collections';
import { capitalised, dotted, singleLine } from '@/utils/text';
import { dishKey } from '../search/searchText';
import type { FamilyTable } from './familyTable';
import { type FamilyFields, kindOfEntry } from './kindOfEntry';
import { kindOfName } from './kindOfName';
import { phraseKey } from './nameWords';

const MAX_SUGGESTIONS = 4;

/** The table's families that the text names or begins to name, likeliest first. */
function keysNamedBy(table: FamilyTable, text: string): string[] {
  const typed = dishKey(text);
  const phrase = phraseKey(typed);
  if (!phrase) {
    return [];
  }
  const keys = [...table.classes.family.keys()];
  return [
    ...keys.filter(key => key.startsWith(typed)),
    kindOfName(table, text).family ?? [],
    ...keys.filter(key => key.includes(` ${typed}`)),
    ...[...table.meanings].map(([name, meaning]) =>
      meaning.is === 'family' && name.startsWith(phrase)
        ? meaning.family.key
        : [],
    ),
  ].flat();
}

/** What an entry's family can be changed to. `eaten` are the journal's families that match `typed`. */
export function optionsFor(
  table: FamilyTable,
  entry: FamilyFields,
  typed: string,
  eaten: ClassName[],
): FamilyOption[] {
  const families = table.classes.family;
  const nameOf = (key: string) => families.get(key)?.name ?? key;
  const keyWith = (family: string | null) =>
    kindOfEntry(table, { ...entry, family }).family;

  function option(value: string | null, detail?: string): FamilyOption {
    const key = keyWith(value);
    const known = families.get(key);
    const groups = dotted(
      ...(known?.within ?? []).map(nameOf).map(capitalised),
    );
    const isNamesake = !known && key === keyWith('');
    return {
      key,
      value: key === keyWith(null) ? null : value,
      title: isNamesake
        ? 'A dish of its own'
        : capitalised(known?.name ?? value ?? key),
      detail: isNamesake
        ? 'Ranked with entries of the same name'
        : (detail ?? groups),
      current: key === keyWith(entry.family),
    };
  }

  const text = singleLine(typed);
  const suggested = uniqueBy(
    [
      ...keysNamedBy(table, text).map(nameOf),
      ...eaten.map(family => family.name),
    ],
    dishKey,
  )
    .slice(0, MAX_SUGGESTIONS)
    .map(name => option(name));
  const source = kindOfName(table, entry.dishName).family ? 'name' : 'photo';
  return uniqueBy(
    dishKey(text)
      ? [...suggested, option(text, 'A new kind, of your own')]
      : [
          option(null, `Worked out from its ${source}`),
          option(entry.family),
          ...suggested,
          option(''),
        ],
    one => one.key,
  );
}
