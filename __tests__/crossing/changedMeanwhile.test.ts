import { findPlace } from '@/db/places/places';
import { listTags } from '@/db/tags';
import { deleteTag } from '@/services/tags/editTags';
import { changePlace, mergePlaces } from '@/services/places/editPlace';
import { retag } from '@/services/tags/retag';
import { idOf, PORTO, venue, wishFor } from '../places/support';
import { logDish } from '../support/core';
import { openPair } from '../sync/devices';

test('Undo says when a tag that it would put back has been deleted', async () => {
  const { a } = await openPair();
  const { id } = await logDish(a, { tagNames: ['late', 'loud'] });
  const [late, loud] = await listTags(a.journal);
  const untag = ({ key }) =>
    retag(a, 'entry', [id], { addNames: [], removeKeys: [key] }, {});
  const [first, second] = [await untag(late), await untag(loud)];
  await deleteTag(a, loud.key);
  expect([await first.undo({}), await second.undo({})]).toEqual([true, false]);
});

test.each([
  ['the one that goes', 'Tasca', 'Cash', 'Book\n\nCash only'],
  ['the one that is kept', 'Gazela', 'Book', 'Book only\n\nCash'],
])(
  'a note being edited on %s keeps the other place’s after a merge',
  async (_, name, notes, expected) => {
    const { a } = await openPair();
    await wishFor(a, venue('Tasca'), { notes: 'Cash' });
    await wishFor(a, venue('Gazela', PORTO), { notes: 'Book' });
    await mergePlaces(a, idOf('Tasca'), idOf('Gazela'));
    const { id } = await findPlace(a.journal, idOf(name));
    await changePlace(a, id, { notes: `${notes} only` }, { notes });
    await changePlace(a, id, { notes: expected }, { notes: `${notes} only` });
    expect((await findPlace(a.journal, id)).notes).toBe(expected);
    expect(await a.journal.count('SELECT count(*) FROM replaced_texts')).toBe(
      0,
    );
  },
);
