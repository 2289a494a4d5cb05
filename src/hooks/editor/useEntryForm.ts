import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type SubmitErrorHandler, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { LULL } from '@/constants/time';
import { loadFamilyTable } from '@/db/families/loadFamilyTable';
import { ENTRY_SCHEMA, hasChanged } from '@/rules/editor/entryForm';
import { currencyOfPrice } from '@/services/editor/currency';
import {
  autosaveDraft,
  discardDraft,
  type EditorStart,
  followTagEdits,
  keepDraft,
  saveForm,
} from '@/services/editor/drafts';
import type { EntryForm } from '@/types/drafts';
import { latestOnly } from '@/utils/async';
import { explainError } from '@/utils/errors';
import { logError, logged } from '@/utils/log';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useFormPhotos } from './useFormPhotos';
import { useOpenFormOf } from './useOpenForm';
import { useSaveQuestions } from './useSaveQuestions';

const validate = yupResolver(ENTRY_SCHEMA, undefined, { raw: true });

const KEEP_EDITING = {
  text: 'Keep editing',
  kind: 'quiet',
  value: null,
} as const;
const DISCARD = { text: 'Discard', kind: 'danger', value: 'discard' } as const;
const KEEP_DRAFT = {
  text: 'Keep as a draft',
  kind: 'filled',
  value: 'keep',
} as const;

const LEAVING_AN_EDIT = {
  title: 'Discard changes?',
  message: 'Your changes to this entry have not been saved.',
  answers: [KEEP_EDITING, DISCARD],
};
const LEAVING_A_NEW_ENTRY = {
  title: 'Finish this later?',
  message:
    'This entry has not been saved. A draft waits at the top of your Journal.',
  answers: [KEEP_DRAFT, DISCARD, KEEP_EDITING],
};

/** The editor's form. It keeps a draft as it changes, and asks before unsaved work is left. */
export function useEntryForm(start: EditorStart) {
  const core = useCore();
  const navigation = useNavigation();
  const { ask, attempt, toast } = useFeedback();
  const [failure, setFailure] = useState<string | null>(null);
  const [saving, setSaving] = useState(false);
  const phase = useRef<'editing' | 'saving' | 'over'>('editing');

  const contextOf = async (values: EntryForm) => ({
    currency: await currencyOfPrice(core, values),
    now: core.device.clock.now(),
  });
  const methods = useForm<EntryForm>({
    defaultValues: start.form,
    resolver: async (values, _context, options) =>
      validate(values, await contextOf(values), options),
  });

  // Each field follows its own state. The form's as a whole would render them all again.
  const [form] = useState({ ...methods });

  const open = useOpenFormOf(form);
  const photos = useFormPhotos(open);
  const askFirst = useSaveQuestions();

  useEffect(() => {
    let drafted = start.resumed;
    const autosave = latestOnly(async () => {
      const values = form.getValues();
      drafted = drafted || hasChanged(values, start.form);
      if (drafted && phase.current === 'editing') {
        await autosaveDraft(core, values);
      }
    });
    return form.subscribe({ formState: { values: true }, callback: autosave });
  }, [core, form, start]);

  useEffect(() => followTagEdits(core, open), [core, open]);

  useEffect(() => (saving ? Keyboard.dismiss() : undefined), [saving]);

  // Save needs it, and should not wait for it.
  useEffect(() => {
    const timer = setTimeout(() => requestIdleCallback(loadFamilyTable), LULL);
    return () => clearTimeout(timer);
  }, []);

  const settle = useEffectEvent(async () => {
    const values = form.getValues();
    const question = values.original ? LEAVING_AN_EDIT : LEAVING_A_NEW_ENTRY;
    const unsaved =
      start.resumed || photos.adding || hasChanged(values, start.form);
    const answer = unsaved
      ? await ask<'keep' | 'discard'>(question)
      : 'discard';
    if (answer) {
      phase.current = 'saving';
      await photos.settled();
      phase.current = 'over';
      if (answer === 'discard') {
        discardDraft(core, form.getValues()).catch(logged('draft.discard'));
      } else if (
        await attempt('The draft could not be kept.', () =>
          keepDraft(core, form.getValues()),
        )
      ) {
        toast({ text: 'Draft kept in your Journal' });
      } else {
        phase.current = 'editing';
      }
    }
    return phase.current === 'over';
  });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', async event => {
        if (phase.current !== 'over') {
          event.preventDefault();
          if (phase.current === 'editing' && (await settle())) {
            navigation.dispatch(event.data.action);
          }
        }
      }),
    [navigation],
  );

  async function store(values: EntryForm) {
    const answered = await askFirst(values);
    if (answered) {
      await saveForm(core, answered.form, answered.correction);
      core.device.hapticTap();
    }
    return !!answered;
  }

  /** Says whether the entry was saved. A second tap during a save does nothing. */
  async function save(values: EntryForm): Promise<boolean> {
    if (phase.current !== 'editing' || form.getValues('arriving')) {
      return false;
    }
    phase.current = 'saving';
    // What was changed during a slow save would be lost.
    const freeze = setTimeout(() => setSaving(true), LULL);
    const saved = await store(values).catch(error => {
      logError('entry.save', error);
      setFailure(
        `${explainError(error, 'The entry could not be saved.')} Your work is still here.`,
      );
      return false;
    });
    phase.current = saved ? 'over' : 'editing';
    if (!saved) {
      clearTimeout(freeze);
      setSaving(false);
    }
    return saved;
  }

  /** The form's values, or null once it shows what is wrong with them. */
  async function checked(onErrors: SubmitErrorHandler<EntryForm>) {
    const values = form.getValues();
    const context = await contextOf(values);
    // `handleSubmit` renders every field again, which a sound form need not wait for.
    if (await ENTRY_SCHEMA.isValid(values, { context })) {
      return values;
    }
    // What was missing, such as the place, may have come in the meantime.
    let mended: EntryForm | null = null;
    await form.handleSubmit(now => (mended = now), onErrors)();
    return mended;
  }

  return { form, photos, checked, save, saving, failure };
}
