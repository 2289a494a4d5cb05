import { useEffect, useRef, useState } from 'react';
import { guessDish, studyPhoto } from '@/services/food/guessDish';
import type { FoodGuess } from '@/types/food';
import { logged } from '@/utils/log';
import { useCore } from '../useCore';

type Attempt =
  | { status: 'idle' | 'busy' | 'failed' }
  | { status: 'answered'; guess: FoodGuess };

const IDLE: Attempt = { status: 'idle' };

/** Works out the answer as soon as there is a photo, so that Identify has only to show it. */
export function useFoodGuess(photoId: string | null, placeId: string | null) {
  const core = useCore();
  const [shown, setShown] = useState({ photoId, attempt: IDLE });
  const ahead = useRef<Promise<FoodGuess | null> | null>(null);
  if (shown.photoId !== photoId) {
    setShown({ photoId, attempt: IDLE });
  }

  useEffect(() => {
    ahead.current = photoId
      ? studyPhoto(core, photoId)
          .then(study => study && guessDish(core, photoId, placeId))
          .catch(logged('food.ahead', null))
      : null;
  }, [core, photoId, placeId]);

  /** An answer for a photo that is no longer first is dropped. */
  const show = (attempt: Attempt) =>
    setShown(now => (now.photoId === photoId ? { photoId, attempt } : now));

  async function identify() {
    if (photoId && shown.attempt.status !== 'busy') {
      show({ status: 'busy' });
      const guess =
        (await ahead.current) ??
        (await guessDish(core, photoId, placeId).catch(
          logged('food.identify'),
        ));
      show(guess ? { status: 'answered', guess } : { status: 'failed' });
    }
  }

  return { ...shown.attempt, identify, dismiss: () => show(IDLE) };
}
