import { offeredTexts } from '@/db/sync/replacedTexts';
import { storedRedirects } from '@/db/views/redirects';
import { definitionOf, withDefaults } from '@/rules/records/registry';
import { hasContent, keyOf } from '@/rules/versions';
import type { AnyRecord } from '@/types/records';
import { groupedBy } from '@/utils/collections';
import type { Phone } from './phone';
import type { World } from './world';

/*
 * What each field must end as, worked out from the values that people saw change and
 * from when they changed them. It never looks at a field's stamp or history.
 */

const HEARTED = '[true]';
const STANDING = { app: 0, formatOne: 1, person: 2 };

export interface FieldEdit {
  key: string;
  part: readonly string[];
  /** The values, as JSON. */
  before: string | null;
  after: string;
  standing: number;
  at: number;
}

function valuesOf(record: AnyRecord, part: readonly string[]) {
  const values = withDefaults(record);
  return JSON.stringify(part.map(name => values[name]));
}

export function noteEdits(
  world: World,
  author: keyof typeof STANDING,
  record: AnyRecord,
  previous?: AnyRecord,
) {
  const { type, id, updatedAt: at } = record;
  const blank = { type, id, updatedAt: 0, deleted: false };
  for (const part of hasContent(record) ? definitionOf(type).parts : []) {
    const after = valuesOf(record, part);
    // Format 1 does not say which fields were edited, so all that it has count.
    const before =
      author === 'formatOne' && part.some(name => name in record)
        ? null
        : valuesOf(previous ?? blank, part);
    if (after !== before) {
      const standing = STANDING[author];
      world.edits.push({
        key: keyOf(record),
        part,
        before,
        after,
        standing,
        at,
      });
    }
  }
}

/** Content that a purge erased before a late edit revived its record may be gone. */
function* fieldsToCheck(world: World, phone: Phone) {
  const final = new Map(phone.records().map(record => [keyOf(record), record]));
  const fields = groupedBy(world.edits, edit => `${edit.part} of ${edit.key}`);
  for (const [name, edits] of fields) {
    const record = final.get(edits[0]?.key ?? '');
    if (record && !record.deleted && !world.purged.has(record.id)) {
      yield { name, edits, record, part: edits[0]?.part ?? [] };
    }
  }
}

const byAge = (a: FieldEdit, b: FieldEdit) =>
  a.standing - b.standing || a.at - b.at;

/** Hearting a place and merging it into this one, in either order, hearts this one. */
function heartsByMerge(world: World, sources: AnyRecord[]) {
  const keys = sources.map(keyOf);
  return world.edits
    .filter(
      ({ key, part, after }) =>
        keys.includes(key) &&
        (part.join() === 'mergedInto' ||
          (part.join() === 'isFavorite' && after === HEARTED)),
    )
    .map(edit => ({ ...edit, after: HEARTED }));
}

const newestOf = (edits: FieldEdit[]) =>
  edits.filter(a => edits.every(b => byAge(a, b) >= 0));

/** A heart that was taken off a place while that was being merged may have been passed on already. */
function newestHearts(
  world: World,
  phone: Phone,
  kept: AnyRecord,
  own: FieldEdit[],
) {
  // Of two that were merged into each other, one still shows and need hand nothing over.
  const hidden = phone.database
    .query('SELECT id FROM place_redirects')
    .map(row => row.id);
  const merged = phone
    .records()
    .map(withDefaults)
    .filter(place => place.mergedInto === kept.id);
  const once = merged.filter(place =>
    world.edits.some(
      ({ key, part, after }) =>
        key === keyOf(place) &&
        part.join() === 'isFavorite' &&
        after === HEARTED,
    ),
  );
  const still = merged.filter(
    place => place.isFavorite && hidden.includes(place.id),
  );
  return [still, [...still, ...once]].flatMap(sources =>
    newestOf([...own, ...heartsByMerge(world, sources)]),
  );
}

export function checkFields(world: World, phone: Phone) {
  for (const { name, edits, record, part } of fieldsToCheck(world, phone)) {
    const newest = part.includes('isFavorite')
      ? newestHearts(world, phone, record, edits)
      : newestOf(edits);
    if (!newest.some(edit => edit.after === valuesOf(record, part))) {
      const detail = `The ${name} is not at its newest edit`;
      world.faults.push({ kind: 'lost write', detail });
    }
  }
}

/** Typed text still shows, was replaced by someone who had it in front of them, or is offered back. */
export async function checkTypedText(
  world: World,
  phones: readonly [Phone, ...Phone[]],
) {
  const offered = await Promise.all(
    phones.map(({ core }) => offeredTexts(core.journal, null)),
  );
  const redirects = await storedRedirects(phones[0].core.journal);
  const shownAs = (id: string) => redirects.get(id) ?? id;
  for (const { name, edits, record, part } of fieldsToCheck(world, phones[0])) {
    if (definitionOf(record.type).typedFields.includes(part.join())) {
      const accountedFor = new Set([
        '[""]',
        valuesOf(record, part),
        ...edits.map(edit => edit.before),
        ...[...offered.flat(), ...world.declined]
          .filter(({ id }) => shownAs(id) === shownAs(record.id))
          .map(({ text }) => JSON.stringify([text])),
      ]);
      const typed = edits.filter(edit => edit.standing === STANDING.person);
      // Text that a merge handed over is followed on the place that was kept.
      const handedOver = world.edits
        .filter(({ key }) => key === `place/${redirects.get(record.id)}`)
        .map(edit => edit.after)
        .join();
      const isLost = ({ after }: FieldEdit) =>
        !accountedFor.has(after) && !handedOver.includes(after.slice(2, -2));
      if (typed.some(isLost)) {
        const detail = `Text typed as the ${name} vanished unseen`;
        world.faults.push({ kind: 'lost write', detail });
      }
    }
  }
}
