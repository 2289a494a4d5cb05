import { placesWithIds } from '@/db/import/lookups';
import { storedVersions } from '@/db/records';
import { CLAIMS } from '@/rules/import/claims';
import { wishNotes, withParagraphs } from '@/rules/import/placeNotes';
import { paragraphsOf } from '@/rules/places/notes';
import { keyOf } from '@/rules/versions';
import { groupedBy, uniqueBy } from '@/utils/collections';
import { tagLink } from '../tags/tagging';
import { amend, type Amendment, idOf, liveOwners, ownerOf } from './amend';
import type { Claims, Importing, OwnedRow } from './importing';
import { usualCurrency } from './meals';
import type { Tags } from './tags';

/** Adds the notes, tags and want-to-try marks of the new rows, and claims those of all. */
export async function writeWishes(
  { core, writer, eatenAt }: Importing,
  rows: OwnedRow[],
  tags: Tags,
  { added, needed }: Claims,
) {
  const byOwner = groupedBy(rows, ({ owner }) => keyOf(owner));
  const ids = rows.map(({ owner }) => owner.id);
  const owners = await liveOwners(writer, ids);
  const visited = new Set(
    (await placesWithIds(writer, ids))
      .filter(place => place.entryCount)
      .map(idOf),
  );
  const paragraphsIn = (some: OwnedRow[]) =>
    some.flatMap(each =>
      paragraphsOf(wishNotes(each.row, usualCurrency(core, each))),
    );

  const amendments = owners.flatMap((owner): Amendment[] => {
    const { id } = owner;
    const own = byOwner.get(keyOf(owner)) ?? [];
    const fresh = own.filter(row => row.isNew);
    const { notes, fresh: paragraphs } = withParagraphs(
      owner.notes,
      paragraphsIn(fresh),
    );
    const isMarked =
      owner.type === 'place' &&
      fresh.length > 0 &&
      !owner.wantToTry &&
      !visited.has(id) &&
      !eatenAt.has(id);
    const isAdded = new Set(paragraphs);
    paragraphsIn(own).forEach(each =>
      (isAdded.has(each) ? added : needed).add(CLAIMS.note(id, each)),
    );
    if (owner.type === 'place') {
      (isMarked ? added : needed).add(CLAIMS.wish(id));
    }
    return [
      [
        owner,
        {
          ...(paragraphs.length > 0 && { notes }),
          ...(isMarked && { wantToTry: true }),
        },
      ],
    ];
  });
  await amend(writer, amendments);

  const linksOf = (some: OwnedRow[]) =>
    some.flatMap(({ owner, row }) =>
      tags.idsOf({ tags: row.tags }).map(tagId => tagLink(owner, tagId)),
    );
  const wanted = uniqueBy(linksOf(rows.filter(row => row.isNew)), idOf);
  const stored = await storedVersions(writer, wanted);
  const missing = wanted.filter(
    link => stored.get(keyOf(link))?.deleted !== false,
  );
  await writer.make(ownerOf, missing);
  missing.forEach(({ id }) => added.add(CLAIMS.link(id)));
  linksOf(rows).forEach(({ id }) => needed.add(CLAIMS.link(id)));
}
