import anyAscii from 'any-ascii';

type Rules = [RegExp, string][];

/** any-ascii goes letter by letter, which makes "Soyvlaki" and "Mpar". */
const GREEK_PAIRS: Rules = [
  [/ο[υύ]/giu, 'ou'],
  [/α[υύ](?=[θκξπστφχψς])/giu, 'af'],
  [/ε[υύ](?=[θκξπστφχψς])/giu, 'ef'],
  [/α[υύ]/giu, 'av'],
  [/ε[υύ]/giu, 'ev'],
  [/(?<!\p{L})μπ/giu, 'b'],
  [/(?<!\p{L})ντ/giu, 'd'],
  [/(?<!\p{L})γκ/giu, 'g'],
  [/γγ/giu, 'ng'],
  [/χ/giu, 'ch'],
  [/φ/giu, 'f'],
];

const SERBIAN: Rules = [
  [/х/giu, 'h'],
  [/ђ/giu, 'dj'],
  [/ћ/giu, 'ch'],
];

/** Where a country reads Cyrillic otherwise than Russia does. */
const BY_COUNTRY: Partial<Record<string, Rules>> = {
  UA: [
    [/и/giu, 'y'],
    [/г/giu, 'h'],
    [/[їй]/giu, 'i'],
  ],
  BG: [
    [/щ/giu, 'sht'],
    [/ъ/giu, 'a'],
    [/х/giu, 'h'],
  ],
  RS: SERBIAN,
  BA: SERBIAN,
  ME: SERBIAN,
  MK: SERBIAN,
};

const SILENT_SIGNS: Rules = [[/[ьъ]/giu, '']];
const LETTERS =
  /[\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Georgian}\p{sc=Armenian}]+/gu;

const isCapitals = (text: string) =>
  text !== text.toLowerCase() && text === text.toUpperCase();

function spellWord(word: string, rules: Rules): string {
  const latin = rules
    .reduce(
      (text, [letters, sound]) =>
        text.replace(letters, found =>
          isCapitals(found.charAt(0))
            ? sound.charAt(0).toUpperCase() + sound.slice(1)
            : sound,
        ),
      word,
    )
    .replace(LETTERS, letters => anyAscii(letters).replace(/['`]/g, ''));
  return word.length > 1 && isCapitals(word) ? latin.toUpperCase() : latin;
}

/** Greek, Cyrillic, Georgian or Armenian in Latin letters. */
export function transliterate(name: string, country: string | null): string {
  const rules = [
    ...GREEK_PAIRS,
    ...(BY_COUNTRY[country ?? ''] ?? []),
    ...SILENT_SIGNS,
  ];
  return name.replace(/\p{L}+/gu, word => spellWord(word, rules));
}
