import { atom } from 'jotai/vanilla';
import type { PhotoStudy } from '@/types/food';

/** By photo id, oldest first. */
export const recentStudiesAtom = atom(
  () => new Map<string, Promise<PhotoStudy | null>>(),
);
