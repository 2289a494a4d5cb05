import { CLOUD_NAMES, cloudOfKind } from '@/rules/sync/clouds';
import { eraseCloudCopy, erasureOutcome } from '@/services/sync/eraseCloud';
import { forgetLeftover } from '@/services/sync/leftovers';
import type { Cloud, CloudKind } from '@/types/cloud';
import type { Question } from '@/types/feedback';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useJob } from '../useJob';
import { useClouds } from './useClouds';
import { useFetchFirstNote } from './useFetchFirstNote';

type Answers = Question<'erase' | 'withoutPhotos' | 'keep'>['answers'];

const CANCEL = { text: 'Cancel', kind: 'quiet', value: null } as const;
const KEEP = { text: 'Keep it', kind: 'quiet', value: 'keep' } as const;
const ERASE = { text: 'Erase', kind: 'danger', value: 'erase' } as const;
const FETCH_OR_NOT: Answers = [
  { ...ERASE, text: 'Fetch photos, then erase' },
  { text: 'Erase without fetching', kind: 'outlined', value: 'withoutPhotos' },
];

/** Erases the copy in the cloud in use, or in one that the journal has left. */
export function useEraseCloud() {
  const core = useCore();
  const inUse = useClouds().cloud;
  const { ask, attempt, toast } = useFeedback();
  const fetchFirstNote = useFetchFirstNote();
  const job = useJob();

  const run = (cloud: Cloud, withoutPhotos: boolean) =>
    job.run(
      {
        doing: `Removing your journal from ${CLOUD_NAMES[cloud.kind]}`,
        failure: 'The cloud copy is not fully erased.',
      },
      async progress => {
        try {
          await eraseCloudCopy(core, progress, { cloud, withoutPhotos });
        } catch (error) {
          if (progress.signal?.aborted) {
            const text = `Cancelled, so ${erasureOutcome(core, cloud)}.`;
            toast({ tone: 'accent', text });
          }
          throw error;
        }
        toast({
          tone: 'success',
          text:
            cloud === inUse
              ? 'Cloud copy erased. Sync is off.'
              : 'Old copy erased.',
        });
      },
    );

  const erase = (kind: CloudKind) =>
    attempt('Erasing could not start. Nothing has changed.', async () => {
      job.reset();
      const cloud = cloudOfKind(core.device, kind);
      const name = CLOUD_NAMES[kind];
      const isOld = cloud !== inUse;
      const note = await fetchFirstNote();
      const refuse = isOld ? KEEP : CANCEL;
      const message = [
        `This removes your journal from ${name}${isOld ? '' : ' and turns sync off'}. Each device keeps what it already has, and asks before uploading it there again.`,
        note,
      ];
      const answer = await ask({
        title: isOld
          ? `Erase the old copy in ${name}?`
          : 'Erase the cloud copy?',
        message: message.filter(Boolean).join('\n\n'),
        answers: note ? [...FETCH_OR_NOT, refuse] : [refuse, ERASE],
      });
      if (answer === 'keep') {
        await forgetLeftover(core, kind);
      } else if (answer) {
        await run(cloud, answer === 'withoutPhotos');
      }
    });

  return { job, erase };
}
