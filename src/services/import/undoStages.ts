import { emptyPlaces, mealsWithIds, unusedTags } from '@/db/import/lookups';
import { tipsWithMeals } from '@/db/import/waitingMeals';
import { liveRecords } from '@/db/records';
import { claimedIds, CLAIMS } from '@/rules/import/claims';
import { editedFields } from '@/rules/import/corrections';
import { paragraphsOf } from '@/rules/places/notes';
import { isTouchedByPerson } from '@/rules/records/stamps';
import type { TakenBack } from '@/types/importHistory';
import type { RecordKey } from '@/types/records';
import { amend, type Amendment, idOf } from './amend';
import { reverseCorrections } from './corrections';
import type { ImportPart } from './history';
import { examine, ownersOf, type Undoing, withdraw } from './undoing';

type Stage = (
  undoing: Undoing,
  part: ImportPart,
  taken: TakenBack,
) => Promise<void>;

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
  const gone = rows.flatMap(({ entryId = '', placeId }) => {
    const meal = meals.get(entryId);
    if (!meal || held.has(entryId) || adopted.has(placeId) || isTouched(meal)) {
      return [];
    }
    const wasPinned = meal.type === 'entry' && meal.placeId !== placeId;
    const wasRestored = isTouchedByPerson(meal) && !format1Stamps.has(entryId);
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
export const STAGES = [
  takeBackMeals,
  takeBackPieces,
  takeBackOwners,
  takeBackTags,
];
