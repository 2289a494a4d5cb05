import { foldText } from '@/utils/fold';
import { tagKey } from '../tags';
import { typedNames, withNames } from '../formFields';

export interface NameOffer {
  name: string;
  color?: string;
  chosen: boolean;
  /** The last dish had it. */
  likely?: boolean;
}

/** Tags or people being chosen: those added so far, and what is typed but not yet added. */
export interface NameChoice {
  names: string[];
  text: string;
}

type Known = readonly Pick<NameOffer, 'name' | 'color'>[];

const isAmong = (names: readonly string[], name: string) =>
  names.some(other => tagKey(other) === tagKey(name));

/** The likely and the chosen names, which keep their places when ticked, then known ones that fit the typing. */
export function nameOffers(
  { names, text }: NameChoice,
  known: Known,
  limit: number,
  likely: string[] = [],
): { atHand: NameOffer[]; suggested: NameOffer[] } {
  const shown = withNames(likely, names);
  const start = foldText(typedNames(text).at(-1) ?? '');
  return {
    atHand: shown.map(name => ({
      name,
      chosen: isAmong(names, name),
      likely: isAmong(likely, name),
    })),
    suggested: known
      .filter(
        ({ name }) => !isAmong(shown, name) && foldText(name).includes(start),
      )
      .slice(0, limit)
      .map(({ name, color }) => ({ name, color, chosen: false })),
  };
}

/** Adds what is typed, spelt as the journal already has it. */
export const withTyped = (
  { names, text }: NameChoice,
  known: Known,
): NameChoice => ({
  text: '',
  names: withNames(
    names,
    typedNames(text).map(
      typed =>
        known.find(({ name }) => tagKey(name) === tagKey(typed))?.name ?? typed,
    ),
  ),
});

/** Takes a name off, or puts it on in place of the last typed one if it completes that. */
export function withToggled(
  { names, text }: NameChoice,
  name: string,
): NameChoice {
  if (isAmong(names, name)) {
    return { text, names: names.filter(other => !isAmong([name], other)) };
  }
  const typed = typedNames(text);
  return foldText(name).includes(foldText(typed.at(-1) ?? ''))
    ? { text: '', names: withNames(names, [...typed.slice(0, -1), name]) }
    : { text, names: [...names, name] };
}
