import { useEffect, useEffectEvent, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { putPlaceDraft, removePlaceDraft } from '@/db/places/placeDraft';
import { withCurrentTags } from '@/rules/editor/draftTags';
import type { NotesAndTags } from '@/rules/formFields';
import { watchTagNames } from '@/services/tags/followTags';
import { interruptedFormAtom } from '@/store/atoms/places';
import type { PlaceFormTarget } from '@/types/drafts';
import { latestOnly } from '@/utils/async';
import { keepUnchanged } from '@/utils/keepUnchanged';
import { logged } from '@/utils/log';
import { useCore } from '../useCore';

const isSame = (one: unknown, other: unknown) =>
  keepUnchanged(one, other) === one;

/**
 * Keeps what is typed about a place or tip, in case the app is killed or a turn of the device takes
 * the form away, and has it follow its tags. Call the function returned once it is saved or given up.
 */
export function usePlaceDraft<Form extends NotesAndTags>(
  { getValues, reset, subscribe }: UseFormReturn<Form>,
  target: PlaceFormTarget,
) {
  const core = useCore();
  const isOver = useRef(false);
  const currentTarget = useEffectEvent(() => target);

  useEffect(() => {
    const { journal, store, device } = core;
    const waiting = store.get(interruptedFormAtom);
    const resumed = isSame(waiting?.target, currentTarget()) ? waiting : null;
    let untouched = getValues();
    const draft = () =>
      isOver.current || isSame(untouched, getValues())
        ? null
        : { target: currentTarget(), values: getValues() };
    function autosave() {
      const typed = draft();
      const storing = typed
        ? putPlaceDraft(journal, typed, device.clock.now())
        : removePlaceDraft(journal);
      return storing.catch(logged('draft.autosave'));
    }

    const stops = [
      subscribe({
        formState: { values: true },
        callback: latestOnly(autosave),
      }),
      watchTagNames(
        core,
        fates => {
          const values = withCurrentTags(getValues(), fates);
          if (!isSame(getValues(), values)) {
            untouched = withCurrentTags(untouched, fates);
            reset(untouched);
            reset(values, { keepDefaultValues: true });
          }
        },
        resumed?.tagIds,
      ),
    ];
    if (resumed) {
      store.set(interruptedFormAtom, null);
      reset(resumed.values as Form, { keepDefaultValues: true });
    }
    return () => {
      stops.forEach(stop => stop());
      store.set(interruptedFormAtom, other => draft() ?? other);
    };
  }, [core, getValues, reset, subscribe]);

  return () => {
    isOver.current = true;
    removePlaceDraft(core.journal).catch(logged('draft.discard'));
  };
}
