import type { DishKind } from '@/types/families';
import { foldText } from '@/utils/fold';
import type { FamilyMeaning, FamilyTable, Meaning } from './familyTable';
import {
  COMPOUND_ENDING,
  isPause,
  isThai,
  isUnspaced,
  tokensOf,
} from './nameWords';

type Phrase = Meaning & { text: string };
type Named = FamilyMeaning & { text: string; index: number };

const LONGEST_PHRASE = 24;
const SHORTEST_SINGULAR = 4;

function meaningOf({ meanings }: FamilyTable, text: string) {
  const exact = meanings.get(text);
  if (exact || text.length < SHORTEST_SINGULAR) {
    return exact;
  }
  return [text.replace(/s$/, ''), text.replace(/([ho])es$/, '$1'), `${text}s`]
    .map(form => meanings.get(form))
    .find(meaning => meaning?.is === 'family');
}

/** Reads from the left, always taking the longest phrase that the table knows. */
function phrasesOf(table: FamilyTable, name: string): Phrase[] {
  const tokens = tokensOf(foldText(name));
  const phrases: Phrase[] = [];
  for (let start = 0; start < tokens.length;) {
    const first = tokens[start] ?? '';
    let phrase: Phrase = {
      is: isPause(first) ? 'joining' : 'unknown',
      text: first,
    };
    let [text, next] = ['', start + 1];
    for (let end = start; tokens[end] && text.length < LONGEST_PHRASE; end++) {
      text += tokens[end];
      const meaning =
        meaningOf(table, text) ??
        (end === start &&
          table.meanings.get(COMPOUND_ENDING.exec(text)?.[1] ?? ''));
      if (meaning) {
        [phrase, next] = [{ ...meaning, text }, end + 1];
      }
    }
    phrases.push(phrase);
    start = next;
  }
  return phrases;
}

/** The dish itself: after "a glass of", and before "with chips". */
function headOf(phrases: Phrase[]): Phrase[] {
  const start = phrases.findIndex(
    ({ is }) => is !== 'plain' && is !== 'joining',
  );
  const rest = start < 0 ? [] : phrases.slice(start);
  const end = rest.findIndex(({ is }) => is === 'joining');
  return end < 0 ? rest : rest.slice(0, end);
}

const isNarrower = (one: FamilyMeaning, other: FamilyMeaning) =>
  one.family.within.includes(other.family.key);

/** Which of several dishes that a name holds is the one that was eaten, if that is clear. */
function mainDish(named: Named[]): Named | undefined {
  const narrowest = named.filter(
    one => !named.some(other => isNarrower(other, one)),
  );
  const [first, last] = [narrowest[0], narrowest.at(-1)];
  if (!first || !last || narrowest.every(one => one.family === first.family)) {
    return narrowest.find(one => one.cuisine) ?? first;
  }
  if (isUnspaced(first.text)) {
    return isThai(first.text) ? first : last;
  }
  const between = named.filter(
    ({ index }) => index >= first.index && index <= last.index,
  );
  const sideBySide = between.length === last.index - first.index + 1;
  return sideBySide
    ? narrowest.filter(one => one.role === 'form').at(-1)
    : undefined;
}

function familyIn(head: Phrase[]): Named | undefined {
  const named = head.flatMap((phrase, index) =>
    phrase.is === 'family' && head[index + 1]?.is !== 'spoiling'
      ? [{ ...phrase, index }]
      : [],
  );
  // Thai puts the main word first. English, Chinese, Japanese and Korean put it last.
  const leads = ({ text, index }: Named) =>
    isThai(text)
      ? index === 0
      : head.slice(index + 1).every(({ is }) => is === 'plain');
  const isFaint = ({ role, text }: Named) =>
    role === 'ingredient' || text.length === 1;

  const dishes = named.filter(one => !isFaint(one));
  const leading = named.find(leads);
  if (leading && isUnspaced(leading.text) && !isThai(leading.text)) {
    return mainDish([...dishes.filter(one => one !== leading), leading]);
  }
  if (dishes.length) {
    return mainDish(dishes);
  }
  // "Chicken and rice" is as much one as the other.
  const paired = head.some(({ text }) => text === 'and');
  return paired && named.some(one => one.family !== leading?.family)
    ? undefined
    : (named.find(one => leading && isNarrower(one, leading)) ?? leading);
}

/** The family and cuisine that a dish's name shows. When it is unclear, it gives none. */
export function kindOfName(table: FamilyTable, name: string): DishKind {
  const phrases = phrasesOf(table, name);
  const head = headOf(phrases);
  const broad = familyIn(head);
  // The rest of the name may say which kind: "rigatoni alla carbonara".
  const named =
    broad &&
    (phrases
      .filter(phrase => phrase.is === 'family')
      .find(one => one.role !== 'ingredient' && isNarrower(one, broad)) ??
      broad);
  const stated = head.find(phrase => phrase.is === 'cuisine');
  return {
    family: named?.family.key ?? null,
    cuisine: stated?.cuisine ?? named?.cuisine ?? null,
  };
}
