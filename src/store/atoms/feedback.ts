import { atom } from 'jotai/vanilla';
import type { Question, ToastMessage } from '@/types/feedback';

export const currentToastAtom = atom<ToastMessage | null>(null);
/** Whether the screen in front floats a second button above "+". */
export const toastRaisedAtom = atom(false);
export const openQuestionAtom = atom<Question | null>(null);
