/**
 * A sound is a Latin spelling with its spaces, long vowels and usual variants evened out, so that
 * "Ippūdō" and "ippudou", or "Kyoja" and "gyo ja", come to the same letters. Which letters stand in
 * for each other depends on the language. Packs store sounds: a change here needs a new `PACK_FORMAT`.
 */
export type Language = keyof typeof VARIANTS;

type Variants = [RegExp, string][];

const HARD_C: Variants = [
  [/c(?![heiy])|ck|q/g, 'k'],
  [/ph/g, 'f'],
];

/** By the capital that marks each language's sounds in a pack. */
const VARIANTS = {
  // Japanese: Hepburn and Kunrei, and the voicing of joined words, as in "sushi" and "zushi".
  J: [
    [/t?ch|ty/g, 't'],
    [/sh|sy|zy|j|z/g, 's'],
    [/ts/g, 't'],
    [/[cg]/g, 'k'],
    [/d/g, 't'],
    [/oh(?![aeiouy])|ou/g, 'o'],
    [/f/g, 'h'],
    [/l/g, 'r'],
    [/m(?=[bmp])/g, 'n'],
    [/ei/g, 'e'],
  ],
  // Korean: the revised and McCune-Reischauer systems, and English spellings such as "Woo".
  K: [
    [/woo|oo|eo|eu|u/g, 'o'],
    [/ee/g, 'i'],
    [/ae/g, 'e'],
    [/ch|z/g, 'j'],
    [/sh/g, 's'],
    [/[cg]/g, 'k'],
    [/d/g, 't'],
    [/[bf]/g, 'p'],
    [/n?[lr]+n?/g, 'l'],
  ],
  // Chinese: pinyin and Wade-Giles.
  Z: [
    [/[eu]ng/g, 'ong'],
    [/ien/g, 'ian'],
    [/k/g, 'g'],
    [/ng+/g, 'n'],
    [/hs|sh|x/g, 's'],
    [/[cz]h|t[sz]|[cjq]/g, 'z'],
    [/t/g, 'd'],
    [/p/g, 'b'],
    [/ou|uo/g, 'o'],
    [/v/g, 'u'],
  ],
  // Cyrillic, Georgian and Armenian.
  C: [
    [/shch|sch|sh/g, 's'],
    [/dzh|dj|zh/g, 'z'],
    [/kh|g/g, 'h'],
    ...HARD_C,
    [/t?ch|t[sz]|zz/g, 'c'],
    [/x/g, 'ks'],
    [/w|ff(?![aeiou])/g, 'v'],
    [/oo|ou/g, 'u'],
    [/[jy]/g, 'i'],
    [/i+[eo]/g, 'e'],
  ],
  // Greek: by letter or by sound.
  G: [
    [/[ck]h/g, 'h'],
    ...HARD_C,
    [/m[bp]|b/g, 'v'],
    [/n[dt]|dh/g, 'd'],
    [/n?g[gk]?/g, 'g'],
    [/([ae])[uf]/g, '$1v'],
    [/ou/g, 'u'],
    [/ai/g, 'e'],
    [/[eo]i|y/g, 'i'],
    [/g(?=i)/g, ''],
  ],
  // A name that was given in Latin letters.
  L: [],
} satisfies Record<string, Variants>;

export const LANGUAGES = Object.keys(VARIANTS) as Language[];

/** `folded` is text from `foldText`. */
export function soundOf(folded: string, language: Language): string {
  const variants: Variants = VARIANTS[language];
  return variants
    .reduce(
      (text, [written, sound]) => text.replace(written, sound),
      folded.replace(/[^a-z\d]/g, ''),
    )
    .replace(/([a-z])\1+/g, '$1');
}
