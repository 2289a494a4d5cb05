import { useEffect, useEffectEvent, useState } from 'react';
import { takeFix } from '@/services/editor/guessSetting';
import { locate } from '@/services/location';
import { positionAtom } from '@/store/atoms/location';
import { logged } from '@/utils/log';
import { useCore } from '../useCore';
import { useOpenForm } from './useOpenForm';

/**
 * Tells a new entry where the device is: from a recent fix at once, then from a fresh one.
 * Says whether its first place is still to come. A draft may be resumed anywhere, so it is left alone.
 */
export function useEditorFix(resumed: boolean, hasPlace: boolean): boolean {
  const core = useCore();
  const form = useOpenForm();
  const [isWanted] = useState(() => !resumed && !form.read().original);
  const [looking, setLooking] = useState(isWanted);
  if (looking && hasPlace) {
    setLooking(false);
  }
  const giveUp = useEffectEvent(() => looking && setLooking(false));

  useEffect(() => {
    if (isWanted) {
      const ask = form.read().placeSetBy === 'default';
      void takeFix(core, form, core.store.get(positionAtom))
        .then(() => locate(core, { ask }))
        .then(fix => takeFix(core, form, fix))
        .catch(logged('editor.preselect'))
        .then(() => giveUp());
    }
  }, [core, form, isWanted]);

  return looking;
}
