import { atom } from 'jotai/vanilla';
import type { KeptLogLine } from '@/types/log';

export const problemLogAtom = atom<KeptLogLine[]>([]);
