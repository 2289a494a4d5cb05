import { atom } from 'jotai/vanilla';
import type { LocationAccess, PositionFix } from '@/types/platform';

export const locationAccessAtom = atom<LocationAccess>('undetermined');

/** The latest fix, however old. Null without access. */
export const positionAtom = atom<PositionFix | null>(null);
