import { lookUpWords } from '@/db/search/words';
import type { Sql } from '@/db/sql';
import { daysNamed } from '@/rules/search/dates';
import { isInRun, runsOf, singular } from '@/rules/search/runs';
import { isUnknown } from '@/rules/search/words';
import type { SearchReading } from '@/types/search';
import { uniqueBy } from '@/utils/collections';
import { foldedWords } from '@/utils/fold';
import { respellPair, respellWord } from './respell';

const EVERYTHING: SearchReading = {
  text: '',
  words: [],
  named: [],
  corrected: false,
  hopeless: false,
};

/** Looks up what each word stands for in this journal. */
async function readWords(db: Sql, texts: string[]) {
  const runs = runsOf(texts);
  const [hits, tags, holders] = await lookUpWords(
    db,
    texts,
    runs.map(run => singular(run.phrase)),
  );
  const found = hits.flatMap(({ asked, phrase, ...hit }) => {
    const run = runs[asked];
    const whole = !!run && singular(run.phrase) === singular(phrase);
    return run && (whole || phrase.startsWith(run.phrase))
      ? { ...hit, ...run, whole }
      : [];
  });
  return {
    text: texts.join(' '),
    words: texts.map((text, index) => ({
      text,
      classes: uniqueBy(
        found.filter(hit => isInRun(hit, index)),
        hit => hit.kind + hit.key,
      ),
      tags: tags.filter(tag => tag.searchText.includes(text)),
      days: daysNamed(texts, index),
      holders: holders[index] ?? null,
    })),
    named: found
      .filter(hit => hit.whole)
      .sort((one, other) => other.phrase.length - one.phrase.length),
  };
}

const readCorrected = async (
  db: Sql,
  text: string,
): Promise<SearchReading> => ({
  ...(await readWords(db, text.split(' '))),
  corrected: true,
  hopeless: false,
});

/** What a search asks for. A word that nothing in the journal holds is read as the nearest that something does. */
export async function readSearch(
  db: Sql,
  text: string,
): Promise<SearchReading> {
  const typed = foldedWords(text);
  if (!typed.length) {
    return EVERYTHING;
  }
  const reading = await readWords(db, typed);
  const meant = await Promise.all(
    reading.words.map(word =>
      isUnknown(word) ? respellWord(db, word.text) : word.text,
    ),
  );
  const hopeless = meant.includes(null);
  return hopeless || meant.join(' ') === reading.text
    ? { ...reading, corrected: false, hopeless }
    : readCorrected(db, meant.join(' '));
}

/** Runs a search as it is read and, when that finds nothing, once more with a dish's two words mended. */
export async function findAsMeant<Row>(
  db: Sql,
  text: string,
  find: (reading: SearchReading) => Promise<Row[]>,
) {
  const reading = await readSearch(db, text);
  const rows = reading.hopeless ? [] : await find(reading);
  const mended = rows.length ? null : await respellPair(db, foldedWords(text));
  const second = mended ? await readCorrected(db, mended) : null;
  const others = second ? await find(second) : [];
  return second && others.length
    ? { reading: second, rows: others }
    : { reading, rows };
}
