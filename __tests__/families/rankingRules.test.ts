import fc from 'fast-check';
import { answerGraph } from '@/rules/families/answerGraph';
import {
  answersForMove,
  anyQuestion,
  questionAbout,
  rankedIds,
} from '@/rules/families/ranking';

const beat = (betterId, worseId, tied = false) => ({ betterId, worseId, tied });
const shown = (answers, tier) => [
  ...new Set([...rankedIds(answerGraph(answers), tier), ...tier]),
];
const IDS = Array.from({ length: 40 }, (_, index) => `e${index}`);
const byTaste = ({ entryId, rivalId }) =>
  IDS.indexOf(entryId) < IDS.indexOf(rivalId)
    ? beat(entryId, rivalId)
    : beat(rivalId, entryId);

test('a new entry finds its place among n in at most log2(n) + 1 questions', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(IDS, { minLength: 2 }), eaten => {
      const [answers, tier] = [[], [eaten[0]]];
      for (const id of eaten.slice(1)) {
        const before = answers.length;
        tier.unshift(id);
        const next = () => questionAbout(answerGraph(answers), tier, id);
        const promised = next().atMost;
        for (let question = next(); question; question = next()) {
          answers.unshift(byTaste(question));
        }
        expect(answers.length - before).toBeLessThanOrEqual(promised);
        expect(promised).toBeLessThanOrEqual(Math.log2(tier.length - 1) + 1);
      }
      expect(shown(answers, tier)).toEqual(IDS.filter(id => tier.includes(id)));
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('two devices that rank different entries keep both orders, and the open ties are then asked', () => {
  const some = fc.shuffledSubarray(IDS.slice(0, 14), { minLength: 2 });
  function rankAll(tier, answers = []) {
    const next = () => anyQuestion(answerGraph(answers), tier);
    for (let question = next(); question; question = next()) {
      answers.unshift(byTaste(question));
    }
    return answers;
  }
  const best = ids => IDS.filter(id => ids.includes(id));
  fc.assert(
    fc.property(some, some, (first, second) => {
      const all = [...new Set([...first, ...second])];
      const merged = [...rankAll(first), ...rankAll(second)];
      for (const ids of [first, second]) {
        expect(shown(merged, all).filter(id => ids.includes(id))).toEqual(
          best(ids),
        );
      }
      expect(shown(rankAll(all, merged), all)).toEqual(best(all));
    }),
    { seed: 2, numRuns: 60 },
  );
});

test('the oldest answer of a contradiction gives way', () => {
  const answers = [beat('c', 'a'), beat('b', 'c'), beat('a', 'b')];
  expect(shown(answers, ['a', 'b', 'c'])).toEqual(['b', 'c', 'a']);
});

test('an entry that has left still links the others', () => {
  expect(shown([beat('a', 'gone'), beat('gone', 'c')], ['c', 'a'])).toEqual([
    'a',
    'c',
  ]);
});

test('"too close to call" settles an entry', () => {
  const graph = answerGraph([
    beat('new', 'b', true),
    beat('a', 'b'),
    beat('b', 'c'),
  ]);
  const tier = ['new', 'c', 'b', 'a'];
  expect(anyQuestion(graph, tier)).toBeNull();
  expect(rankedIds(graph, tier)).toEqual(['a', 'new', 'b', 'c']);
});

test('a move by hand gives exactly that order, whatever was answered before', () => {
  const tier = IDS.slice(0, 7);
  const pair = fc.shuffledSubarray(IDS.slice(0, 9), {
    minLength: 2,
    maxLength: 2,
  });
  const answer = fc
    .tuple(pair, fc.nat(3))
    .map(([[a, b], luck]) => beat(a, b, luck === 0));
  fc.assert(
    fc.property(
      fc.array(answer, { maxLength: 14 }),
      fc.nat(6),
      fc.nat(6),
      (given, from, to) => {
        const wanted = shown(given, tier);
        const [moved] = wanted.splice(from, 1);
        wanted.splice(to, 0, moved);
        const { takenBack, added } = answersForMove(given, wanted, moved);
        const now = [
          ...added,
          ...given.filter(one => !takenBack.includes(one)),
        ];
        expect(shown(now, tier)).toEqual(wanted);
      },
    ),
    { seed: 3, numRuns: 3000 },
  );
});
