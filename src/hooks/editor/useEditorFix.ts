import { useEffect, useState } from 'react';
import { takeFix } from '@/services/editor/guessSetting';
import { locate } from '@/services/location';
import { positionAtom } from '@/store/atoms/location';
import { logged } from '@/utils/log';
import { useCore } from '../useCore';
import { useOpenForm } from './useOpenForm';

/**
 * Tells a new entry where the device is: from a recent fix at once, then from a fresh one.
 * Says whether it is still looking. A draft may be resumed anywhere, so it is left alone.
 */
export function useEditorFix(resumed: boolean): boolean {
  const core = useCore();
  const form = useOpenForm();
  const [looking, setLooking] = useState(
    () => !resumed && !form.read().original,
  );

  useEffect(() => {
    if (looking) {
      const ask = form.read().placeSetBy === 'default';
      void takeFix(core, form, core.store.get(positionAtom))
        .then(() => locate(core, { ask }))
        .then(fix => takeFix(core, form, fix))
        .catch(logged('editor.preselect'))
        .then(() => setLooking(false));
    }
  }, [core, form, looking]);

  return looking;
}
