import { listImports } from '@/db/import/imports';
import { undoImport } from '@/services/import/undoImport';
import type { PastImport } from '@/types/imports';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import type { ImportFlow } from './useImport';
import { useJournalQuery } from '../useQuery';

const UNDOING = {
  doing: 'Undoing the import',
  failure: 'The import could not be undone.',
  aftermath: 'Nothing was removed.',
};

export function usePastImports({ job, startAgain }: ImportFlow) {
  const core = useCore();
  const { confirm, toast } = useFeedback();

  async function undo({ id, fileName }: PastImport) {
    const agreed = await confirm({
      title: 'Undo this import?',
      message: `What came from ${fileName} is removed. Anything that you have since edited or logged stays.`,
      verb: 'Undo import',
      danger: true,
    });
    if (agreed) {
      await job.run(UNDOING, async work => {
        await undoImport(core, id, work);
        startAgain();
        toast({ tone: 'success', text: 'Import undone' });
      });
    }
  }

  return { imports: useJournalQuery(listImports).data ?? [], undo };
}
