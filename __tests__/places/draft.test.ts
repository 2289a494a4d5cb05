import { countDrafts } from '@/db/editor/drafts';
import { putPlaceDraft, resumePlaceDraft } from '@/db/places/placeDraft';
import { mergePlaces } from '@/services/places/editPlace';
import { idOf, openWorld, PORTO, venue, wishFor } from './support';

const values = { notes: 'Ask for Rui', tagNames: [] };
const noteOn = name => ({
  target: { kind: 'note', placeId: idOf(name) },
  values,
});

test('a note’s draft follows a merge, and outlasts being reopened', async () => {
  const core = await openWorld();
  await wishFor(core, venue('Tasca'));
  await wishFor(core, venue('Gazela', PORTO));
  await putPlaceDraft(core.journal, noteOn('Tasca'), 0);
  await mergePlaces(core, idOf('Tasca'), idOf('Gazela'));
  await resumePlaceDraft(core.journal);
  expect(await resumePlaceDraft(core.journal)).toMatchObject(noteOn('Gazela'));
});

test('one whose place is gone is not reopened', async () => {
  const { journal } = await openWorld();
  await putPlaceDraft(journal, noteOn('Tasca'), 0);
  expect(await resumePlaceDraft(journal)).toBeNull();
  expect(await countDrafts(journal)).toBe(0);
});
