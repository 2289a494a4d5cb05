import { atom } from 'jotai/vanilla';
import { NO_FILTER } from '@/rules/search/entryFilter';

export const searchTextAtom = atom('');
export const entryFilterAtom = atom(NO_FILTER);

export type JournalView = 'entries' | 'dishes' | 'trips';
export const journalViewAtom = atom<JournalView>('entries');
