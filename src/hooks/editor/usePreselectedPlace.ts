import { useEffect, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { locate } from '@/services/location';
import { guessPlaceHere } from '@/services/places/guessPlace';
import { positionAtom } from '@/store/atoms/location';
import type { EntryForm } from '@/types/drafts';
import type { PositionFix } from '@/types/platform';
import { logged } from '@/utils/log';
import { useCore } from '../useCore';

/**
 * Starts a new entry where the device is: from a recent fix at once, then from a fresh
 * one. Says whether it is still looking. A draft may be resumed anywhere, so it is left alone.
 */
export function usePreselectedPlace(resumed: boolean): boolean {
  const core = useCore();
  const { getValues, setValue } = useFormContext<EntryForm>();
  const [looking, setLooking] = useState(
    !resumed && getValues('placeSetBy') === 'default',
  );

  useEffect(() => {
    async function preselect(fix: PositionFix | null) {
      const place =
        fix &&
        (await guessPlaceHere(core, fix).catch(logged('place.guess', null)));
      if (place && getValues('placeSetBy') === 'default') {
        setValue('place', place, { shouldValidate: true });
      }
    }
    if (looking) {
      void preselect(core.store.get(positionAtom))
        .then(() => locate(core, { ask: true }))
        .then(preselect)
        .then(() => setLooking(false));
    }
  }, [core, looking, getValues, setValue]);

  return looking;
}
