import { JobSheet } from '@/components/feedback/JobSheet';
import { Notice } from '@/components/feedback/Notice';
import { useEraseCloud } from '@/hooks/sync/useEraseCloud';
import { usePreference } from '@/hooks/usePreferences';
import { CLOUD_NAMES } from '@/rules/sync/clouds';

/** An old copy is offered for erasing only once the new cloud has everything. */
export function LeftoverCopies({ allSent }: { allSent: boolean }) {
  const leftovers = usePreference('leftovers');
  const { job, erase } = useEraseCloud();
  return (
    <>
      {leftovers.map(({ cloud, reason }) =>
        reason === 'partlyErased'
          ? !job.progress && (
              <Notice
                key={cloud}
                tone="warning"
                text={`The copy in ${CLOUD_NAMES[cloud]} is not fully erased.`}
                action={{ text: 'Finish erasing', onPress: () => erase(cloud) }}
              />
            )
          : allSent && (
              <Notice
                key={cloud}
                icon="cloud"
                text={`An old copy of your journal is still in ${CLOUD_NAMES[cloud]}.`}
                action={{ text: 'Erase it', onPress: () => erase(cloud) }}
              />
            ),
      )}
      <JobSheet title="Erase the cloud copy" job={job} />
    </>
  );
}
