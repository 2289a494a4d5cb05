import fc from 'fast-check';
import {
  editedVersion,
  madeVersion,
  withExistence,
} from '@/rules/records/edits';
import { LATEST_TIME } from '@/rules/records/fields';
import { mergeVersions } from '@/rules/records/merge';
import { withDefaults } from '@/rules/records/registry';
import { editStamp, stampedFields, versionOf } from '@/rules/records/stamps';
import { unseenTexts } from '@/rules/records/typedText';
import { invalidField } from '@/rules/records/validation';
import { travelForm } from '@/rules/versions';

const NOW = Date.UTC(2027, 0);
const KEY = { type: 'entry', id: 'e' };
const FIELDS = {
  ...KEY,
  placeId: 'p',
  dishName: 'Pho',
  rating: 3,
  eatenAt: NOW,
  utcOffset: 0,
  createdAt: NOW,
};
const FORMAT_1 = { ...FIELDS, notes: 'Old', updatedAt: NOW, deleted: false };

const merge = (a, b) => mergeVersions(a, b).record;
const inFull = record => versionOf(record, stampedFields(record));

const step = fc.tuple(
  fc.nat(3),
  fc.constantFrom(
    { notes: '' },
    { notes: 'Hot' },
    { notes: 'Mild', rating: 5 },
    { priceAmount: 1, currency: 'USD' },
    { priceAmount: 9, currency: 'EUR' },
    null,
  ),
);
const version = fc
  .tuple(
    fc.constantFrom(
      FORMAT_1,
      { ...FORMAT_1, mood: 'glad' },
      madeVersion(FIELDS),
    ),
    fc.array(step, { maxLength: 3 }),
  )
  .map(([start, steps]) =>
    steps.reduce(
      (record, [delay, changes]) =>
        changes
          ? (editedVersion({ ...KEY, ...changes }, record, NOW + delay) ??
            record)
          : withExistence(record, true, editStamp(NOW + delay, record)),
      start,
    ),
  )
  .map(travelForm);

test('order, grouping and repetition make no difference, and the result is valid', () => {
  fc.assert(
    fc.property(version, version, version, (a, b, c) => {
      const all = inFull(merge(merge(a, b), c));
      expect(inFull(merge(merge(c, b), a))).toEqual(all);
      expect(inFull(merge(b, merge(a, c)))).toEqual(all);
      expect(mergeVersions(all, a).gained).toBe(false);
      expect(invalidField(all)).toBeNull();
      expect([undefined, 1, 9].indexOf(all.priceAmount)).toBe(
        [undefined, 'USD', 'EUR'].indexOf(all.currency),
      );
    }),
    { seed: 14, numRuns: 1000 },
  );
});

test('a later format 1 record keeps the fields that an edit left alone, and its text is offered back', () => {
  const edited = editedVersion({ ...KEY, notes: 'New' }, FORMAT_1, NOW + 1);
  const late = { ...FORMAT_1, rating: 5, notes: 'Late', updatedAt: NOW + 9 };
  const merged = merge(edited, late);

  expect(merged).toMatchObject({ notes: 'New', rating: 5, updatedAt: NOW + 9 });
  expect(unseenTexts(late, merged, { wasShown: false })).toMatchObject([
    { field: 'notes', text: 'Late' },
  ]);
  expect(unseenTexts(FORMAT_1, late, { wasShown: false })).toEqual([]);
});

test('what the app makes never beats a person’s edit or delete', () => {
  const made = madeVersion({ ...FIELDS, notes: 'Imported' });
  const edited = editedVersion({ ...KEY, rating: 1 }, made, 0);
  const corrected = madeVersion({ ...FIELDS, rating: 4, notes: 'Fixed' }, made);

  expect(merge(edited, corrected)).toMatchObject({ rating: 1, notes: 'Fixed' });
  expect(madeVersion({ ...KEY, rating: 4 }, edited)).toBeNull();
  expect(
    merge(withExistence(made, true, editStamp(0, made)), corrected).deleted,
  ).toBe(true);
});

test('defaults apply on reading, and are not stored', () => {
  const record = editedVersion(withDefaults(FIELDS), undefined, NOW);

  expect(record).toEqual({
    ...FIELDS,
    updatedAt: NOW,
    deleted: false,
    stamps: { '*': NOW },
  });
  expect(withDefaults(record)).toMatchObject({ notes: '', currency: null });
  expect(editedVersion(withDefaults(record), record, NOW + 1)).toBeNull();
});

test('a stamp with no room above it is refused, and no edit of a valid record is', () => {
  const greatest = Number.MAX_SAFE_INTEGER;
  const last = { ...FORMAT_1, updatedAt: LATEST_TIME };

  expect(invalidField({ ...FORMAT_1, updatedAt: greatest })).toBe('updatedAt');
  expect(invalidField({ ...FORMAT_1, stamps: { notes: greatest } })).toBe(
    'stamps',
  );
  expect(invalidField(last)).toBeNull();
  expect(
    invalidField(editedVersion({ ...KEY, rating: 1 }, last, NOW)),
  ).toBeNull();
});
