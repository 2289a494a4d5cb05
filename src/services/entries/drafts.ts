import { findDraft, putDraft, removeDraft } from '@/db/drafts';
import { findEntry } from '@/db/entries';
import { findPlace } from '@/db/places';
import { blankForm, entryOfForm, formOfEntry } from '@/rules/forms/entryForm';
import { mealTimeAt } from '@/rules/mealTime';
import { savedChoice } from '@/rules/placeIdentity';
import { newPinAtom } from '@/store/atoms/map';
import type { EntryForm } from '@/types/drafts';
import type { EditorTarget } from '@/types/routes';
import { ExplainedError } from '@/utils/errors';
import { logged } from '@/utils/log';
import type { Core } from '../core';
import { removeUnusedPhotos } from '../photos/sweep';
import { updatePreferences } from '../preferences';
import { currencyOfForm } from './currency';
import { saveEntry } from './saveEntry';

export interface EditorStart {
  form: EntryForm;
  /** Whether the form came from a draft, and so already holds unsaved work. */
  resumed: boolean;
}

const newForm = ({ device: { newId, clock } }: Core) =>
  blankForm(newId(), mealTimeAt(clock.now(), clock.utcOffsetAt));

/** Null when the entry or draft is gone. */
export async function startEditing(
  core: Core,
  { entryId, placeId }: EditorTarget,
): Promise<EditorStart | null> {
  if (entryId) {
    const draft = await findDraft(core.journal, entryId);
    const entry = await findEntry(core.journal, entryId);
    const form = draft ?? (entry && formOfEntry(entry));
    return form && { form, resumed: !!draft };
  }
  const place = placeId && (await findPlace(core.journal, placeId));
  const form = newForm(core);
  return {
    form: place
      ? { ...form, place: savedChoice(place), placeSetBy: 'user' }
      : form,
    resumed: false,
  };
}

/** A blank form for another dish of the meal that was just saved. */
export async function startNextDish(core: Core, saved: EntryForm) {
  const { time, currency } = saved;
  const placeId = (await findEntry(core.journal, saved.id))?.place.id;
  const start = await startEditing(core, { placeId });
  return start && { ...start, form: { ...start.form, time, currency } };
}

/** No screen shows an open draft, so none is told. */
export const autosaveDraft = ({ journal, device }: Core, form: EntryForm) =>
  putDraft(journal, form, 'open', device.clock.now());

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
export async function saveForm(core: Core, form: EntryForm) {
  const entry = entryOfForm(form, await currencyOfForm(core, form));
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
    alsoWrite: writer => removeDraft(writer, form.id),
  });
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
