import type {
  FamilyFile,
  DishClass,
  ClassKind,
  ClassRow,
} from '@/types/families';
import { dishKey } from '../search/searchText';
import {
  FALSE_FRIENDS,
  JOINING_WORDS,
  phraseKeys,
  PLAIN_WORDS,
  SPOILING_WORDS,
} from './nameWords';

export interface FamilyMeaning {
  is: 'family';
  family: DishClass;
  cuisine: string | null;
  role: string | undefined;
}

/** What a phrase in a dish's name stands for. */
export type Meaning =
  | FamilyMeaning
  | { is: 'cuisine'; cuisine: string }
  | { is: 'joining' | 'plain' | 'spoiling' | 'unknown' };

export interface FamilyTable {
  classes: Record<ClassKind, Map<string, DishClass>>;
  /** By `phraseKey`. */
  meanings: Map<string, Meaning>;
  /** Each family's usual cuisine. */
  cuisines: Map<string, string | null>;
}

function classesOf(rows: ClassRow[]): Map<string, DishClass> {
  const parents = new Map(rows.map(row => [row.name, row.within ?? []]));
  const above = (name: string): string[] =>
    parents.get(name)?.flatMap(parent => [parent, ...above(parent)]) ?? [];
  return new Map(
    rows.map(({ name, localNames = [] }) => {
      const key = dishKey(name);
      const within = [...new Set(above(name))].map(dishKey);
      return [key, { key, name, localNames, within }];
    }),
  );
}

export function readFamilyTable(file: FamilyFile): FamilyTable {
  const classes = {
    family: classesOf(file.families),
    cuisine: classesOf(file.cuisines),
  };
  const meanings = new Map<string, Meaning>();
  const cuisines = new Map<string, string | null>();
  const define = (names: readonly string[], meaning: Meaning) =>
    phraseKeys(names).forEach(key => meanings.set(key, meaning));

  define(JOINING_WORDS, { is: 'joining' });
  define(PLAIN_WORDS, { is: 'plain' });
  define(SPOILING_WORDS, { is: 'spoiling' });
  define(FALSE_FRIENDS, { is: 'unknown' });
  for (const { key, name, localNames } of classes.cuisine.values()) {
    define([name, ...localNames], { is: 'cuisine', cuisine: key });
  }
  for (const row of file.families) {
    const family = classes.family.get(dishKey(row.name)) as DishClass;
    const meaning = (cuisine = row.cuisine): FamilyMeaning => ({
      is: 'family',
      family,
      cuisine: cuisine ? dishKey(cuisine) : null,
      role: row.role,
    });
    cuisines.set(family.key, meaning().cuisine);
    define([row.name, ...family.localNames, ...(row.kinds ?? [])], meaning());
    for (const { cuisine, kinds } of row.regional ?? []) {
      define(kinds, meaning(cuisine));
      if (row.role === 'ingredient') {
        // Chorizo may be in anything, but "nasi lemak" is a whole dish.
        const dishes = kinds.filter(kind => kind.includes(' '));
        define(dishes, { ...meaning(cuisine), role: undefined });
      }
    }
  }
  return { classes, meanings, cuisines };
}
