import { isLatin, NON_LATIN_LETTERS } from '@/rules/venues/names';
import type { Language } from '@/rules/venues/sounds';
import { countryAt } from '@/rules/places/borders';
import type { Point } from '@/types/geo';
import { singleLine } from '@/utils/text';

interface Romanised {
  language: Language;
  reading: string;
  /** The script says how it sounds, so the reading is fit to show. */
  reliable: boolean;
}

/** Null for a name in Latin letters, or in a script that cannot be read out, such as Thai. */
export type Romaniser = (name: string, point: Point) => Romanised | null;

const HAN = /\p{sc=Han}+/gu;
/** Two, because Chinese signs borrow a lone の. */
const KANA = /[\p{sc=Hiragana}\p{sc=Katakana}ー]{2}/gu;
const HANGUL = /[가-힣]+/g;
/** Signs leave out spaces, and six syllables in one Latin word cannot be read. */
const LONG_HANGUL = /[가-힣]{6}/;
const GREEK = /\p{sc=Greek}{2}/gu;
const ALPHABETS = /[\p{sc=Cyrillic}\p{sc=Georgian}\p{sc=Armenian}]{2}/gu;

const capitalised = (word: string) =>
  word.charAt(0).toUpperCase() + word.slice(1);

/** The dictionaries are large, so they load only when a pack is really built. */
export async function openRomaniser(): Promise<Romaniser> {
  const { romanize } = await import('es-hangul');
  const { Converter } = await import('opencc-js/t2cn');
  const { customPinyin, pinyin } = await import('pinyin-pro');
  const { transliterate } = await import('./alphabets');
  const japanese = await (await import('./japanese')).openJapanese();

  // On a sign it is "capital", not "all".
  customPinyin({ 都: 'dū' });
  // The dictionary of readings knows words only in their simplified form.
  const simplified = Converter({ from: 'tw', to: 'cn' });
  const chinese = (name: string) =>
    name.replace(
      HAN,
      signs => ` ${pinyin(simplified(signs), { toneType: 'none' })} `,
    );
  const korean = (name: string) =>
    name.replace(HANGUL, word => capitalised(romanize(word)));

  function read(name: string, point: Point): Romanised | null {
    if (name.match(HANGUL)) {
      return {
        language: 'K',
        reading: korean(name),
        reliable: !LONG_HANGUL.test(name),
      };
    }
    if (name.match(KANA) || (name.match(HAN) && countryAt(point) === 'JP')) {
      return { language: 'J', reading: japanese(name), reliable: false };
    }
    if (name.match(HAN)) {
      return { language: 'Z', reading: chinese(name), reliable: false };
    }
    const language = name.match(GREEK) ? 'G' : name.match(ALPHABETS) && 'C';
    return (
      language && {
        language,
        reading: capitalised(transliterate(name, countryAt(point))),
        reliable: true,
      }
    );
  }

  return (name, point) => {
    const found = isLatin(name) ? null : read(name.normalize('NFKC'), point);
    return (
      found && {
        ...found,
        reliable: found.reliable && isLatin(found.reading),
        reading: singleLine(found.reading.replace(NON_LATIN_LETTERS, ' ')),
      }
    );
  };
}
