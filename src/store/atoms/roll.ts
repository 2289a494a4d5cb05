import { atom } from 'jotai/vanilla';
import { createQueue } from '@/utils/async';

/** Preparing outlives its screen, so coming back must not start a second run beside it. */
export const preparingQueueAtom = atom(createQueue);

/** Keeps a meal from being split or joined while it is being saved. */
export const reviewQueueAtom = atom(createQueue);
