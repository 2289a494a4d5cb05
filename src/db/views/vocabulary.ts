import { letterBits } from '@/rules/search/letters';
import type { StaleSet, View } from './stale';
import { dropAtZero } from './totals';

function changesInUse(wordings: StaleSet['wordings']) {
  const changes = new Map<string, { uses: number; inDishes: number }>();
  for (const { words, dishWords, step } of wordings) {
    words.forEach((word, index) => {
      const change = changes.get(word) ?? { uses: 0, inDishes: 0 };
      change.uses += step;
      change.inDishes += index < dishWords ? step : 0;
      changes.set(word, change);
    });
  }
  return [...changes].flatMap(([word, { uses, inDishes }]) =>
    uses || inDishes ? [[word, letterBits(word), uses, inDishes]] : [],
  );
}

/** The words of the live records. */
export const VOCABULARY: View = {
  schema: [
    // How many records use each word, and how many of those are entries with it in the dish's name.
    `CREATE TABLE vocabulary (
      word TEXT PRIMARY KEY,
      letters INTEGER NOT NULL,
      uses INTEGER NOT NULL,
      inDishes INTEGER NOT NULL
    ) STRICT, WITHOUT ROWID`,
    'CREATE INDEX vocabulary_by_letters ON vocabulary (letters)',
    dropAtZero('vocabulary', ['word'], 'uses'),

    // It takes a search for a rare word to its records: see `WordHolder`.
    `CREATE TABLE word_holders (
      word TEXT NOT NULL,
      type TEXT NOT NULL,
      holder ANY NOT NULL,
      uses INTEGER NOT NULL,
      PRIMARY KEY (word, type, holder)
    ) STRICT, WITHOUT ROWID`,
    dropAtZero('word_holders', ['word', 'type', 'holder'], 'uses'),
  ],

  async refresh(db, { wordings }) {
    if (!wordings.length) {
      return;
    }
    await db.run(
      `INSERT INTO vocabulary SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?) WHERE TRUE
       ON CONFLICT DO UPDATE SET uses = uses + excluded.uses, inDishes = inDishes + excluded.inDishes`,
      [JSON.stringify(changesInUse(wordings))],
    );
    await db.run(
      `WITH wording AS MATERIALIZED (
         SELECT value ->> 'type' AS type, value ->> 'holder' AS holder, value ->> 'step' AS step,
           value -> 'words' AS words FROM json_each(?))
       INSERT INTO word_holders SELECT value, wording.type, holder, sum(step) AS more
       FROM wording CROSS JOIN json_each(words) GROUP BY 1, 2, 3 HAVING more
       ON CONFLICT DO UPDATE SET uses = uses + excluded.uses`,
      [JSON.stringify(wordings)],
    );
  },
};
