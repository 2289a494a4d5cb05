import { useState } from 'react';
import { photoUri } from '@/services/photos/photoFiles';
import type { FoodGuess } from '@/types/food';
import { withTimeout } from '@/utils/async';
import { logError } from '@/utils/log';
import { useCore } from '../useCore';

const GIVE_UP_AFTER_MS = 120_000;

type Attempt =
  | { status: 'idle' | 'busy' | 'failed' }
  | { status: 'answered'; guess: FoodGuess };

/** For one photo: remount its component when the photo changes. */
export function useFoodGuess(photoId: string) {
  const { device } = useCore();
  const [attempt, setAttempt] = useState<Attempt>({ status: 'idle' });

  async function identify() {
    setAttempt({ status: 'busy' });
    try {
      const guess = await withTimeout(
        device.foodIdentifier.identify(photoUri(device, photoId)),
        GIVE_UP_AFTER_MS,
      );
      setAttempt({ status: 'answered', guess });
    } catch (error) {
      logError('food.identify', error);
      setAttempt({ status: 'failed' });
    }
  }

  return { attempt, identify, dismiss: () => setAttempt({ status: 'idle' }) };
}
