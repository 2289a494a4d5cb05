import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import kuromoji from 'kuromoji';
import { toRomaji } from 'wanakana';

const KANJI = /\p{sc=Han}/gu;

/** Words on shop signs that the dictionary lacks or misreads. */
const SIGN_WORDS = Object.entries({
  珈琲: 'コーヒー',
  拉麺: 'ラーメン',
  家系: 'イエケイ',
  麺屋: 'メンヤ',
  鮨: 'スシ',
  寿し: 'スシ',
  丼: 'ドン',
  処: 'ドコロ',
});

/** Hepburn as guidebooks write it, with no long vowels. */
function spelled(words: string[]): string {
  const kana = words
    .map((word, at) => (word === '々' ? words[at - 1] : word))
    .join(' ')
    .replace(/(?<=[ッっ]) | ?ー| (?=[ャュョゃゅょンん])/g, '');
  return toRomaji(kana)
    .replace(/o[ou]/g, 'o')
    .replaceAll('uu', 'u')
    .replaceAll("'", '');
}

/** Gives a name's likeliest reading. Kanji have several, so it is only a guess. */
export async function openJapanese() {
  const builder = kuromoji.builder({
    dicPath: join(dirname(require.resolve('kuromoji/package.json')), 'dict'),
  });
  const tokenizer = await promisify(builder.build.bind(builder))();
  const readingOf = (kanji: string) =>
    tokenizer.tokenize(kanji)[0]?.reading ?? kanji;

  return (name: string): string => {
    const sign = SIGN_WORDS.reduce(
      (text, [word, kana]) => text.replaceAll(word, ` ${kana} `),
      name,
    );
    return spelled(
      tokenizer
        .tokenize(sign)
        .map(
          word => word.reading ?? word.surface_form.replace(KANJI, readingOf),
        ),
    );
  };
}
