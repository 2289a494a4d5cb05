import { withCurrentPlaces } from '@/db/editor/draftPlaces';
import { findDraft, putDraft, removeDraft } from '@/db/editor/drafts';
import { findEntry } from '@/db/entries';
import { findPlace } from '@/db/places/places';
import { forgetOldSittings, noteSitting } from '@/db/editor/sittings';
import { withCurrentNames } from '@/rules/editor/draftTags';
import {
  blankForm,
  companyOf,
  entryOfForm,
  formOfEntry,
  timeAtPlace,
  valuesOfEntry,
} from '@/rules/editor/entryForm';
import { isFresh } from '@/rules/editor/preselect';
import { mealTimeAt } from '@/rules/meals/mealTime';
import { savedChoice } from '@/rules/places/placeIdentity';
import { positionAtom } from '@/store/atoms/location';
import { newPinAtom } from '@/store/atoms/map';
import type { EntryForm, OpenForm, Table } from '@/types/drafts';
import type { MealTime } from '@/types/records';
import type { EditorTarget } from '@/types/routes';
import { ExplainedError } from '@/utils/errors';
import { logged } from '@/utils/log';
import type { Core } from '../core';
import { learnFromEntry } from '../food/learning';
import { removeUnusedPhotos } from '../photos/sweep';
import { updatePreferences } from '../preferences';
import { watchTagNames } from '../tags/followTags';
import { currencyOfPrice } from './currency';
import { correctMeal, type MealCorrection } from './mealCorrection';
import { saveEntry } from '../entries/saveEntry';
import { tableOf } from './table';

export interface EditorStart {
  form: EntryForm;
  /** Whether the form came from a draft, and so already holds unsaved work. */
  resumed: boolean;
  /** The meal that the form starts out joining. */
  table?: Table | null;
  /** The time of the entry that a new one was asked for beside. */
  earlierVisit?: MealTime;
  /** The name of the dish that this one follows. */
  justSaved?: string;
}

function newForm({ device: { newId, clock }, store }: Core): EntryForm {
  const fix = store.get(positionAtom);
  return {
    ...blankForm(newId(), mealTimeAt(clock.now(), clock.utcOffsetAt)),
    keepsCompany: true,
    fix: fix && isFresh(fix, clock.now()) ? fix : null,
  };
}

/** A new entry with no place, for which nothing has to be read. */
export const startBlank = (core: Core): EditorStart => ({
  form: newForm(core),
  resumed: false,
});

/** Null when the entry or draft is gone. */
export async function startEditing(
  core: Core,
  { entryId, placeId, besideId, place: given }: EditorTarget,
): Promise<EditorStart | null> {
  if (entryId) {
    const [draft, entry] = await Promise.all([
      findDraft(core.journal, entryId),
      findEntry(core.journal, entryId),
    ]);
    const [form] = draft
      ? await withCurrentPlaces(core.journal, [draft])
      : [entry && formOfEntry(entry)];
    return form ? { form, resumed: !!draft } : null;
  }
  const beside = besideId ? await findEntry(core.journal, besideId) : null;
  const saved = placeId
    ? await findPlace(core.journal, placeId)
    : beside?.place;
  const place = saved ? savedChoice(saved) : given;
  return {
    ...(await startNew(core, place && { place, placeSetBy: 'user' })),
    earlierVisit: beside ? valuesOfEntry(beside).time : undefined,
  };
}

async function startNew(
  core: Core,
  given?: Partial<EntryForm> | null,
): Promise<EditorStart> {
  const form = { ...newForm(core), ...given };
  return { form, resumed: false, table: await tableOf(core.journal, form) };
}

/** A blank form for another dish of the meal that was just saved. */
export async function startNextDish(core: Core, { id, currency }: EntryForm) {
  const saved = await findEntry(core.journal, id);
  const start = await startNew(
    core,
    saved && {
      place: savedChoice(saved.place),
      placeSetBy: 'user',
      time: valuesOfEntry(saved).time,
      timeSetBy: 'table',
      // The table knows the currency only once a dish has a price.
      currency: saved.currency ? null : currency,
    },
  );
  return { ...start, justSaved: saved?.dishName };
}

/** No screen shows an open draft, so none is told. Save reports a full disk; until then the form holds the work. */
export const autosaveDraft = ({ journal, device }: Core, form: EntryForm) =>
  putDraft(journal, form, 'open', device.clock.now()).catch(
    logged('draft.autosave'),
  );

/** Has the open form follow tags and people that are renamed or deleted under it, as its draft does. */
export const followTagEdits = (core: Core, form: OpenForm) =>
  watchTagNames(core, fates => {
    const { tagNames, companions, original } = withCurrentNames(
      form.read(),
      fates,
    );
    form.change({ tagNames, companions, original });
  });

export const keepDraft = ({ journal }: Core, form: EntryForm) =>
  journal.write(writer => putDraft(writer, form, 'kept', writer.now));

export async function discardDraft(core: Core, form: EntryForm) {
  if (await findDraft(core.journal, form.id)) {
    await core.journal.write(writer => removeDraft(writer, form.id));
  }
  await removeUnusedPhotos(
    core,
    form.photos.map(photo => photo.id),
  );
}

/** Saves the entry and removes its draft in one transaction. */
export async function saveForm(
  core: Core,
  typed: EntryForm,
  correction?: MealCorrection | null,
) {
  const form = {
    ...typed,
    time: timeAtPlace(typed, core.device.clock),
    companions: companyOf(
      typed,
      correction?.table ?? (await tableOf(core.journal, typed)),
    ),
  };
  const entry = entryOfForm(form, await currencyOfPrice(core, form));
  if (!entry) {
    throw new ExplainedError('An entry needs a dish, a rating and a place.');
  }
  await saveEntry(core, entry, {
    original:
      form.original &&
      entryOfForm(
        { ...form, ...form.original, tagText: '' },
        form.original.currency,
      ),
    async alsoWrite(writer) {
      await removeDraft(writer, form.id);
      await forgetOldSittings(writer, writer.now);
      if (form.fix) {
        await noteSitting(writer, form.id, form.fix, writer.now);
      }
      if (correction) {
        await correctMeal(writer, form.id, correction);
      }
    },
  });
  if (form.photos.length || form.original) {
    learnFromEntry(core, form.id).catch(logged('food.learn'));
  }
  if (!form.original) {
    core.store.set(newPinAtom, entry.place);
  }
  if (entry.currency) {
    // The entry is saved whether or not this is.
    updatePreferences(core, { lastCurrency: entry.currency }).catch(
      logged('preferences.save'),
    );
  }
}
