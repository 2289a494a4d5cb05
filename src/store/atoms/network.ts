import { atom } from 'jotai/vanilla';
import type { NetworkState } from '@/types/platform';

export const networkAtom = atom<NetworkState>({ online: true, wifi: false });
