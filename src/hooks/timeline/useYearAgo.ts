import { dishOfDay } from '@/db/timeline';
import { yearBefore } from '@/rules/timeline/months';
import { useFeedback } from '../useFeedback';
import { usePreference, useUpdatePreferences } from '../usePreferences';
import { useJournalQuery } from '../useQuery';
import { useToday } from '../useToday';

/** A dish from a year ago today, unless there is none or the user does not want it. */
export function useYearAgo() {
  const today = useToday();
  const update = useUpdatePreferences();
  const { toast } = useFeedback();
  const wanted = usePreference('showYearAgo');
  const dismissed = usePreference('yearAgoDismissedOn') === today;
  const { data, failed } = useJournalQuery(dishOfDay, yearBefore(today));

  async function turnOff() {
    if (await update({ showYearAgo: false })) {
      toast({ text: 'Turned off. Settings can turn it on again.' });
    }
  }

  async function dismiss() {
    if (await update({ yearAgoDismissedOn: today })) {
      toast({
        text: 'Hidden for today',
        action: { text: 'Turn off', onPress: turnOff },
      });
    }
  }

  return {
    dish: wanted && !dismissed ? data : null,
    loading: data === undefined && !failed,
    dismiss,
  };
}
