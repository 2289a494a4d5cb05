import { exportJournal } from '@/services/archive/exportJournal';
import type { ExportedJournal } from '@/types/archive';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useJob } from '../useJob';

const EXPORTING = {
  doing: 'Getting ready',
  failure: 'The export could not be made.',
  aftermath: 'Nothing has changed.',
};

export function useExport() {
  const core = useCore();
  const { attempt } = useFeedback();
  const job = useJob<ExportedJournal>();

  const share = ({ uri }: ExportedJournal) =>
    attempt('The export could not be shared.', () =>
      core.device.documents.share(uri, 'application/zip'),
    );

  const start = () =>
    job.run(EXPORTING, async work => {
      const exported = await exportJournal(core, work);
      // The system's share sheet would cover the news that photos were left out.
      if (!exported.photosLeftOut) {
        void share(exported);
      }
      return exported;
    });

  return { job, start, share };
}
