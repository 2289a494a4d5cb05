import { exportJournal } from '@/services/archive/exportJournal';
import type { ExportedJournal } from '@/types/archive';
import { useArchiveJob } from './useArchiveJob';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';

export function useExport() {
  const core = useCore();
  const { attempt } = useFeedback();
  const { run, ...controls } = useArchiveJob<ExportedJournal>();

  const share = ({ uri }: ExportedJournal) =>
    attempt('The export could not be shared.', () =>
      core.device.documents.share(uri, 'application/zip'),
    );

  const start = () =>
    run('The export could not be made.', async job => {
      const exported = await exportJournal(core, job);
      // The system's share sheet would cover the news that photos were left out.
      if (!exported.photosLeftOut) {
        void share(exported);
      }
      return exported;
    });

  return { ...controls, start, share };
}
