import { foldedWords } from '@/utils/fold';

/** The folded words of a dish's name, with "&" and "n" read as "and". */
export const dishWords = (name: string): string[] =>
  foldedWords(name.replace(/[-_,.!]/g, ' ').replaceAll('&', ' and ')).map(
    (word, index, words) =>
      word === 'n' && index < words.length - 1 ? 'and' : word,
  );

/** The same for "Cup cakes" and "cupcake": blind to spacing and to a plural. */
export const tableKey = (name: string): string =>
  dishWords(name)
    .join('')
    .replace(/e?s$|e$/, '');
