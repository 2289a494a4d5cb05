const PLAIN_ASCII = /^[ -~\n]*$/;
const APOSTROPHES = /['`´‘’ʻʼ]/g;

// Latin, Greek, Hebrew and Arabic marks, and emoji style selectors. The marks of
// kana, Thai and Indic scripts tell words apart, so they stay.
const DROPPED_MARKS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05bf-\u05c7]|[\u064b-\u065f]|\u0670|[\ufe0e-\ufe0f]/g;

const UNDECOMPOSED: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  ħ: 'h',
  ς: 'σ',
};
const UNDECOMPOSED_LETTERS = new RegExp(
  `[${Object.keys(UNDECOMPOSED).join('')}]`,
  'g',
);

const KATAKANA = /[\u30a1-\u30f6]/g;
const toHiragana = (kana: string) =>
  String.fromCharCode(kana.charCodeAt(0) - 0x60);

/** Text as search compares it: blind to case, accents, width, apostrophes and kana type. */
export function foldText(text: string): string {
  const bare = text.replace(APOSTROPHES, '');
  if (PLAIN_ASCII.test(bare)) {
    return bare.toLowerCase();
  }
  return bare
    .replaceAll('\0', ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(DROPPED_MARKS, '')
    .replace(UNDECOMPOSED_LETTERS, letter => UNDECOMPOSED[letter] ?? letter)
    .normalize('NFC')
    .replace(KATAKANA, toHiragana);
}

export function foldedWords(text: string): string[] {
  return foldText(text).split(/\s+/).filter(Boolean);
}
