import { listImports } from '@/db/import/imports';
import { restoreImport } from '@/services/import/restoreImport';
import { undoImport } from '@/services/import/undoImport';
import type { PastImport } from '@/types/importHistory';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useJob } from '../useJob';
import { useJournalQuery } from '../useQuery';
import type { ImportFlow } from './useImport';

const UNDOING = {
  doing: 'Undoing the import',
  failure: 'The import could not be undone.',
  aftermath: 'Nothing was removed.',
};
const RESTORING = {
  doing: 'Bringing it back',
  failure: 'The import could not be restored.',
  aftermath: 'It is still in Recently deleted.',
};

export function usePastImports({ job, startAgain }: ImportFlow) {
  const core = useCore();
  const { confirm, toast } = useFeedback();

  async function undo({ id, fileName }: PastImport) {
    const agreed = await confirm({
      title: 'Undo this import?',
      message: `What came from “${fileName}” goes to Recently deleted. Anything that you have changed since, or that another import also brought, stays.`,
      verb: 'Undo import',
      danger: true,
    });
    if (agreed) {
      await job.run(UNDOING, async work => {
        const tookAny = await undoImport(core, id, work);
        startAgain();
        toast({
          tone: 'success',
          text: tookAny
            ? 'Import undone'
            : 'Nothing was removed, as it has all been changed or imported again.',
        });
      });
    }
  }

  return { imports: useJournalQuery(listImports).data ?? [], undo };
}

export function useImportRestoring() {
  const core = useCore();
  const job = useJob();
  const { toast } = useFeedback();
  const restore = (id: string) =>
    job.run(RESTORING, async work => {
      await restoreImport(core, id, work);
      toast({ tone: 'success', text: 'Import restored' });
    });
  return { job, restore };
}
