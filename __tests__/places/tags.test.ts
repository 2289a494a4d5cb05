import fc from 'fast-check';
import { searchEntryIds } from '@/db/search/entrySearch';
import { bestPinsIn } from '@/db/map/pins';
import { hiddenUsesOfTag, listTags } from '@/db/tags';
import { NO_FILTER } from '@/rules/search/entryFilter';
import { boundsAround } from '@/rules/geo';
import { tagDeletionMessage } from '@/rules/tags';
import { deleteEntry } from '@/services/entries/deleteEntry';
import { changePlace } from '@/services/places/editPlace';
import { NO_PIN_FILTER } from '@/store/atoms/map';
import { LISBON, logDish, openTestCore } from '../support/core';
import { idOf, venue } from './support';

test('the map shows just the places whose entries the Journal lists for the same tags', async () => {
  const tags = fc.subarray(['spicy', 'cheap', 'late']);
  const place = fc.tuple(tags, fc.array(tags, { minLength: 1, maxLength: 3 }));
  const onDifferentDishes = [[[], [['spicy'], ['cheap']]]];
  const oneOnThePlace = [[['cheap'], [['spicy'], []]]];
  await fc.assert(
    fc.asyncProperty(
      fc.array(place, { maxLength: 4 }),
      tags,
      async (places, wanted) => {
        const core = await openTestCore();
        const expected = [];
        for (const [index, [own, dishes]] of [
          ...places,
          [[], [wanted]],
        ].entries()) {
          const name = `Place ${index}`;
          for (const tagNames of dishes) {
            const { id } = await logDish(core, {
              place: venue(name),
              tagNames,
            });
            if (wanted.every(tag => [...own, ...tagNames].includes(tag))) {
              expected.push({ id, name });
            }
          }
          await changePlace(core, idOf(name), { tagNames: own });
        }
        const tagKeys = (await listTags(core.journal))
          .filter(tag => wanted.includes(tag.name))
          .map(tag => tag.key);
        const entries = await searchEntryIds(
          core.journal,
          { ...NO_FILTER, words: [], tagKeys },
          99,
        );
        const pins = await bestPinsIn(
          core.journal,
          { ...NO_PIN_FILTER, tagKeys },
          boundsAround(LISBON, 99),
          99,
        );
        expect(new Set(entries)).toEqual(new Set(expected.map(({ id }) => id)));
        expect(new Set(pins.map(({ name }) => name))).toEqual(
          new Set(expected.map(({ name }) => name)),
        );
      },
    ),
    {
      seed: 17,
      numRuns: 25,
      examples: [
        [onDifferentDishes, ['spicy', 'cheap']],
        [oneOnThePlace, ['spicy', 'cheap']],
      ],
    },
  );
});

test('deleting a tag that is used only in Recently deleted says so', async () => {
  const core = await openTestCore();
  const { id } = await logDish(core, { tagNames: ['spicy'] });
  await deleteEntry(core, id);
  const [tag] = await listTags(core.journal);
  expect(
    tagDeletionMessage(tag, await hiddenUsesOfTag(core.journal, tag.key)),
  ).toBe(
    'It will be taken off 1 entry in Recently deleted. Nothing else is deleted.',
  );
});
