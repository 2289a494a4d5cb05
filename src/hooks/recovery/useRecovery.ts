import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { readDeviceState } from '@/db/deviceState';
import {
  deleteDamagedFiles,
  deleteStrayPhotos,
  markReportSeen,
  recoveryStanding,
  zipStrayPhotos,
} from '@/services/recovery/leftovers';
import { logged } from '@/utils/log';
import { counted } from '@/utils/text';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useJob } from '../useJob';
import { useCoreQuery, useJournalQuery } from '../useQuery';

const ZIPPING = {
  doing: 'Making the zip',
  failure: 'The photos could not be saved.',
};

export const useRecoveryStanding = () => useCoreQuery(recoveryStanding);

/** Opens Recovery when there is news that the user has not seen. */
export function useRecoveryNews(): void {
  const { navigate } = useNavigation();
  const report = useJournalQuery(readDeviceState<'recovery'>, 'recovery').data;
  const isNews = report?.seen === false;
  useEffect(() => {
    if (isNews) {
      navigate('Recovery');
    }
  }, [isNews, navigate]);
}

export function useRecovery() {
  const core = useCore();
  const navigation = useNavigation();
  const { attempt, confirm } = useFeedback();
  const job = useJob();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        markReportSeen(core).catch(logged('recovery.markSeen')),
      ),
    [core, navigation],
  );

  const savePhotos = () =>
    job.run(ZIPPING, async work => {
      const uri = await zipStrayPhotos(core, work);
      await core.device.documents.share(uri, 'application/zip');
    });

  const deletePhotos = async (count: number) =>
    (await confirm({
      title: `Delete ${counted(count, 'photo')}?`,
      message: 'There may be no other copy. This cannot be undone.',
      verb: 'Delete',
      danger: true,
    })) &&
    attempt('The photos could not be deleted.', () => deleteStrayPhotos(core));

  const deleteFile = async () =>
    (await confirm({
      title: 'Delete the damaged file?',
      message: 'All that Spoonmark could read from it stays in your journal.',
      verb: 'Delete',
      danger: true,
    })) &&
    attempt('The file could not be deleted.', () => deleteDamagedFiles(core));

  return { job, savePhotos, deletePhotos, deleteFile };
}
