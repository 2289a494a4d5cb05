import { useAtom, useSetAtom } from 'jotai';
import { useEffect, useEffectEvent } from 'react';
import { readSyncState } from '@/db/sync/state';
import { CLOUD_NAMES, cloudOfKind } from '@/rules/sync/clouds';
import { problemAndOutcome } from '@/rules/sync/problemText';
import { switchCloud } from '@/services/sync/switchCloud';
import { wantedCloudAtom } from '@/store/atoms/sync';
import type { CloudKind } from '@/types/cloud';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useJob } from '../useJob';
import { useClouds } from './useClouds';
import { useFetchFirstNote } from './useFetchFirstNote';

/** Gives a way to ask for a switch from any screen. `useCloudSwitch` carries it out. */
export function useAskToSwitch() {
  const { journal } = useCore();
  const { cloudName } = useClouds();
  const { attempt, confirm } = useFeedback();
  const fetchFirstNote = useFetchFirstNote();
  const switchTo = useSetAtom(wantedCloudAtom);
  return (kind: CloudKind) =>
    attempt('The switch could not start.', async () => {
      const message = [
        `Your journal will be uploaded to ${CLOUD_NAMES[kind]}, and merged with any that is already there.`,
        (await readSyncState(journal)).account &&
          `Devices that use ${cloudName} will be asked to follow.`,
        await fetchFirstNote(),
      ];
      const agreed = await confirm({
        title: `Switch to ${CLOUD_NAMES[kind]}?`,
        message: message.filter(Boolean).join('\n\n'),
        verb: 'Switch',
      });
      if (agreed) {
        switchTo(kind);
      }
    });
}

/** The job of moving to the wanted cloud. Its result is what stood in the way, and the way past it. */
export function useCloudSwitch() {
  const core = useCore();
  const { cloud, cloudName } = useClouds();
  const { toast } = useFeedback();
  const [wanted, setWanted] = useAtom(wantedCloudAtom);
  const job = useJob<{ obstacle: string; goAnyway(): void }>();

  const start = (kind: CloudKind, anyway = false): Promise<void> =>
    job.run(
      {
        doing: `Switching to ${CLOUD_NAMES[kind]}`,
        failure: 'The switch did not finish. Try again.',
      },
      async progress => {
        const to = cloudOfKind(core.device, kind);
        const problem = await switchCloud(core, to, progress, { anyway });
        if (!problem) {
          toast({
            tone: 'success',
            text: `Now syncing with ${CLOUD_NAMES[kind]}.`,
          });
          return null;
        }
        return {
          obstacle: `${problemAndOutcome(problem, cloud, 'your journal has not moved')} If you switch anyway, whatever this device lacks stays in ${cloudName}, and your other devices are not told.`,
          goAnyway: () => start(kind, true),
        };
      },
    );

  const onWanted = useEffectEvent((kind: CloudKind) => {
    setWanted(null);
    void start(kind);
  });
  useEffect(() => {
    if (wanted) {
      onWanted(wanted);
    }
  }, [wanted]);
  return job;
}
