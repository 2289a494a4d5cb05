import { useEffect, useEffectEvent, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { putPlaceDraft, removePlaceDraft } from '@/db/places/placeDraft';
import { currentNames } from '@/rules/editor/draftTags';
import type { NotesAndTags } from '@/rules/formFields';
import { watchTagNames } from '@/services/tags/followTags';
import { interruptedFormAtom } from '@/store/atoms/places';
import type { PlaceFormTarget } from '@/types/drafts';
import { latestOnly } from '@/utils/async';
import { keepUnchanged } from '@/utils/keepUnchanged';
import { logged } from '@/utils/log';
import { useCore } from '../useCore';

/**
 * Keeps what is typed about a place or tip in case the app is killed, and has its tags follow
 * those that change meanwhile. Call the function returned once the form is saved or given up.
 */
export function usePlaceDraft<Form extends NotesAndTags>(
  form: UseFormReturn<Form>,
  target: PlaceFormTarget,
) {
  const core = useCore();
  const { journal, store, device } = core;
  const { getValues, reset, subscribe } = form;
  const isOver = useRef(false);

  const keep = useEffectEvent(async () => {
    if (!isOver.current) {
      const draft = { target, values: getValues() };
      await putPlaceDraft(journal, draft, device.clock.now()).catch(
        logged('draft.autosave'),
      );
    }
  });

  const { kind } = target;
  useEffect(() => {
    const adopt = (values: object) =>
      reset(values as Form, { keepDefaultValues: true });
    const stops = [
      subscribe({
        formState: { values: true },
        callback: latestOnly(() => keep()),
      }),
      watchTagNames(core, fates => {
        const values = getValues();
        const follow = <Named extends { tagNames: string[] }>(
          named: Named,
        ) => ({
          ...named,
          tagNames: currentNames(named.tagNames, fates),
        });
        const followed = {
          ...follow(values),
          original: values.original && follow(values.original),
        };
        if (keepUnchanged(values, followed) !== values) {
          adopt(followed);
        }
      }),
    ];
    const interrupted = store.get(interruptedFormAtom);
    if (interrupted?.target.kind === kind) {
      store.set(interruptedFormAtom, null);
      adopt(interrupted.values);
    }
    return () => stops.forEach(stop => stop());
  }, [core, store, kind, getValues, reset, subscribe]);

  return () => {
    isOver.current = true;
    removePlaceDraft(journal).catch(logged('draft.discard'));
  };
}
