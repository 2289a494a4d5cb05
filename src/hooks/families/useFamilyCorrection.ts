import { namesakesElsewhere } from '@/db/families/familyList';
import {
  correctFamily,
  familyOptions,
} from '@/services/families/correctFamily';
import type { FamilyOption } from '@/types/families';
import { counted } from '@/utils/text';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useJournalQuery } from '../useQuery';

const FAILURE = 'The kind of dish could not be changed.';

export function useFamilyCorrection(entryId: string, typed: string) {
  const core = useCore();
  const { attempt, toast } = useFeedback();

  const choose = ({ value, current }: FamilyOption) =>
    attempt(FAILURE, async () => {
      if (!current) {
        await correctFamily(core, [entryId], value);
      }
      const others = await namesakesElsewhere(core.journal, entryId);
      if (others.length) {
        toast({
          text: `${counted(others.length, 'other entry has', 'other entries have')} this name`,
          action: {
            text: 'Change too',
            onPress: () =>
              attempt(FAILURE, () => correctFamily(core, others, value)),
          },
        });
      }
    });

  return { options: useJournalQuery(familyOptions, entryId, typed), choose };
}
