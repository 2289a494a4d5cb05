import { atom } from 'jotai/vanilla';
import type { Question, ToastMessage } from '@/types/feedback';

export const currentToastAtom = atom<ToastMessage | null>(null);
export const openQuestionAtom = atom<Question | null>(null);
