import { listParts } from '@/db/import/imports';
import {
  emptyPlaces,
  mealsWithIds,
  piecesOf,
  unusedTags,
} from '@/db/import/lookups';
import { tipsWithMeals } from '@/db/import/waitingMeals';
import { liveRecords, readRecord } from '@/db/records';
import type { Writer } from '@/db/writer';
import { claimedIds, CLAIMS } from '@/rules/import/claims';
import { editedFields, isPersonsPiece } from '@/rules/import/corrections';
import { paragraphsOf } from '@/rules/import/placeNotes';
import { isTouchedByPerson } from '@/rules/records/stamps';
import type { ImportCounts, TakenBack } from '@/types/importHistory';
import type { Job } from '@/types/job';
import type { AnyRecord, RecordKey } from '@/types/records';
import { groupedBy } from '@/utils/collections';
import { createPace, mapPaced, nthStretch, stretch } from '@/utils/pace';
import type { Core } from '../core';
import { amend, type Amendment, idOf, ownerOf } from './amend';
import { reverseCorrections } from './corrections';
import { eachPart, type ImportPart } from './history';

interface Undoing {
  writer: Writer;
  /** The ids and claims of all that other imports have brought. */
  held: ReadonlySet<string | undefined>;
  /** The claims that this import added, in any of its parts. */
  added: ReadonlySet<string>;
  format1Stamps: ReadonlyMap<string, number>;
  counts: ImportCounts;
}

type Stage = (
  undoing: Undoing,
  part: ImportPart,
  taken: TakenBack,
) => Promise<void>;

async function withdraw(
  { writer }: Undoing,
  taken: TakenBack,
  records: readonly RecordKey[],
) {
  const keys = records.map(({ type, id }) => ({ type, id }));
  await writer.withdraw(ownerOf, keys);
  taken.records = taken.records.concat(keys);
}

/** Tells whether a person has edited, tagged or photographed one of these records. */
async function examine(
  { writer, added, format1Stamps }: Undoing,
  records: readonly AnyRecord[],
) {
  const pieces = groupedBy(
    await piecesOf(writer, records.map(idOf)),
    piece => piece.ownerId,
  );
  const piecesOn = ({ id }: AnyRecord) =>
    (pieces.get(id) ?? []).map(piece => ({
      ...piece,
      isPersons: isPersonsPiece(
        piece,
        format1Stamps.get(piece.id) ?? format1Stamps.get(id),
      ),
    }));
  const editedIn = (record: AnyRecord) =>
    editedFields(record, format1Stamps.get(record.id));
  return {
    piecesOn,
    editedIn,
    /** Such a place or tip keeps all that it was given, its meals too. */
    isTouched: (record: AnyRecord) =>
      !added.has(CLAIMS.guest(record.id)) &&
      (editedIn(record).length > 0 ||
        piecesOn(record).some(piece => piece.isPersons)),
  };
}

async function ownersOf({ writer }: Undoing, { rows, added }: ImportPart) {
  const ids = new Set([
    ...rows.map(({ placeId }) => placeId),
    ...claimedIds(added, 'wish'),
    ...claimedIds(added, 'note'),
    ...claimedIds(added, 'link').map(id => ownerOf({ id })),
  ]);
  return [
    ...(await liveRecords(writer, 'place', 'id', ids)),
    ...(await liveRecords(writer, 'tip', 'id', ids)),
  ];
}

const takeBackMeals: Stage = async (undoing, part, taken) => {
  const { rows, importId } = part;
  const { writer, held, counts, format1Stamps } = undoing;
  const meals = await mealsWithIds(
    writer,
    rows.flatMap(({ entryId }) => entryId ?? []),
  );
  const owners = await ownersOf(undoing, part);
  const { isTouched } = await examine(undoing, [...owners, ...meals.values()]);
  const adopted = new Set(owners.filter(isTouched).map(idOf));
  const gone = rows.flatMap(({ entryId = '', placeId, isRepeat }) => {
    const meal = meals.get(entryId);
    if (!meal || held.has(entryId) || adopted.has(placeId) || isTouched(meal)) {
      return [];
    }
    const wasPinned = meal.type === 'entry' && meal.placeId !== placeId;
    const wasRestored =
      isRepeat && isTouchedByPerson(meal) && !format1Stamps.has(entryId);
    return wasPinned || wasRestored || !meals.delete(entryId) ? [] : meal;
  });
  await withdraw(undoing, taken, gone);
  taken.corrections = await reverseCorrections(writer, importId, [
    ...meals.values(),
  ]);
  counts.entries += gone.filter(meal => meal.type === 'entry').length;
  counts.changed += taken.corrections.length;
};

const takeBackPieces: Stage = async (undoing, part, taken) => {
  const { writer, held, added, counts } = undoing;
  const owners = await ownersOf(undoing, part);
  const { isTouched, editedIn, piecesOn } = await examine(undoing, owners);
  const needed = new Set(part.needed);
  // What it found already there is its own once the import that added it has been undone.
  const isOwn = (claim: string, isPersons: boolean) =>
    !held.has(claim) && (added.has(claim) || (needed.has(claim) && !isPersons));

  const amendments: Amendment[] = [];
  const links: RecordKey[] = [];
  for (const owner of owners.filter(each => !isTouched(each))) {
    const { type, id } = owner;
    const edited = editedIn(owner);
    const paragraphs = paragraphsOf(owner.notes).filter(each =>
      isOwn(CLAIMS.note(id, each), edited.includes('notes')),
    );
    const wasWish =
      type === 'place' &&
      owner.wantToTry &&
      !owner.isFavorite &&
      isOwn(CLAIMS.wish(id), edited.includes('wantToTry'));
    if (paragraphs.length || wasWish) {
      const gone = new Set(paragraphs);
      const notes = owner.notes
        .split('\n\n')
        .filter(each => !gone.has(each))
        .join('\n\n');
      amendments.push([
        owner,
        {
          ...(gone.size > 0 && { notes }),
          ...(wasWish && { wantToTry: false }),
        },
      ]);
      taken.edits.push({ type, id, paragraphs, wasWish });
      counts.wishes += Number(wasWish);
    }
    links.push(
      ...piecesOn(owner).filter(
        link =>
          !link.deleted &&
          !link.isPersons &&
          isOwn(CLAIMS.link(link.id), false),
      ),
    );
  }
  await amend(writer, amendments);
  await withdraw(undoing, taken, links);
};

const takeBackOwners: Stage = async (undoing, part, taken) => {
  const { writer, held, counts } = undoing;
  const owners = (await ownersOf(undoing, part)).filter(
    ({ id }) => !held.has(id),
  );
  const { editedIn, piecesOn } = await examine(undoing, owners);
  // Taking pieces from a format 1 record has just stamped these two as a person's.
  const bare = owners.filter(
    owner =>
      !owner.notes &&
      editedIn(owner).every(name => name === 'notes' || name === 'wantToTry') &&
      piecesOn(owner).every(piece => piece.deleted && !piece.isPersons),
  );
  const empty = new Set(await emptyPlaces(writer, bare.map(idOf)));
  const waitedOn = new Set(await tipsWithMeals(writer, bare.map(idOf)));
  const gone = bare.filter(owner =>
    owner.type === 'place'
      ? empty.has(owner.id)
      : !waitedOn.has(owner.id) && !editedIn(owner).length,
  );
  await withdraw(undoing, taken, gone);
  counts.waiting += gone.filter(owner => owner.type === 'tip').length;
};

const takeBackTags: Stage = async (undoing, { added, needed }, taken) => {
  const { writer, held, format1Stamps } = undoing;
  const ids = claimedIds(
    [...added, ...needed].filter(claim => !held.has(claim)),
    'tag',
  );
  const tags = await liveRecords(
    writer,
    'tag',
    'id',
    await unusedTags(writer, ids),
  );
  await withdraw(
    undoing,
    taken,
    tags.filter(tag => !editedFields(tag, format1Stamps.get(tag.id)).length),
  );
};

/** In order: whether a place or tag is still of use depends on the stages before it. */
const STAGES = [takeBackMeals, takeBackPieces, takeBackOwners, takeBackTags];

export const partIdsOf = async (writer: Writer, importId: string) =>
  (await listParts(writer))
    .filter(part => part.importId === importId)
    .map(idOf);

/**
 * Takes back what is still exactly as this import alone left it, and notes
 * that for Recently deleted. Gives whether there was any such thing.
 */
export function undoImport(
  { journal }: Core,
  importId: string,
  job: Job = {},
): Promise<boolean> {
  const pace = createPace(job);
  return journal.write(async writer => {
    const [past] = await liveRecords(writer, 'import', 'id', [importId]);
    if (!past) {
      return false;
    }
    const [held, added] = [new Set<string | undefined>(), new Set<string>()];
    const format1Stamps = await eachPart(
      writer,
      stretch(pace, 0, 0.1),
      part => {
        if (part.importId === importId) {
          part.added.forEach(claim => added.add(claim));
        } else {
          part.rows.forEach(({ entryId, placeId }) =>
            held.add(entryId).add(placeId),
          );
          [...part.added, ...part.needed].forEach(claim => held.add(claim));
        }
      },
    );
    const counts = { entries: 0, wishes: 0, waiting: 0, changed: 0 };
    const undoing = { writer, held, added, format1Stamps, counts };
    const parts = (await partIdsOf(writer, importId)).map(id => {
      const takenBack: TakenBack = { records: [], edits: [], corrections: [] };
      return { id, takenBack };
    });
    for (const [index, stage] of STAGES.entries()) {
      await mapPaced(
        parts,
        nthStretch(stretch(pace, 0.1, 1), index, STAGES.length),
        async ({ id, takenBack }) => {
          const part = await readRecord(writer, 'importPart', id);
          if (part) {
            await stage(undoing, part, takenBack);
            if (index === STAGES.length - 1) {
              await writer.make(null, [{ ...part, takenBack }]);
              await writer.withdraw(null, [part]);
            }
            await writer.refreshViews();
          }
        },
      );
    }
    const tookAny = parts.some(({ takenBack }) =>
      Object.values(takenBack).some(list => list.length),
    );
    await writer.save(null, [{ ...past, undone: tookAny ? counts : null }]);
    await writer.remove(null, [past]);
    return tookAny;
  });
}
