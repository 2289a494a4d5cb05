import { missingPhotoIds } from '@/db/sync/photoStates';
import { fetchFirstNote } from '@/rules/archive/eraseWarnings';
import { networkAtom } from '@/store/atoms/network';
import { useCore } from '../useCore';

export function useFetchFirstNote() {
  const { journal, store } = useCore();
  return async () => {
    const { online, wifi } = store.get(networkAtom);
    const missing = await missingPhotoIds(journal);
    return fetchFirstNote(missing.length, online && !wifi);
  };
}
