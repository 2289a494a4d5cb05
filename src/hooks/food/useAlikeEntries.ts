import { alikeEntries } from '@/services/food/alikeEntries';
import { useJournalQuery } from '../useQuery';

export const useAlikeEntries = (entryId: string) =>
  useJournalQuery(alikeEntries, entryId).data ?? [];
