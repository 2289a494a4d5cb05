import { offeredTexts } from '@/db/sync/replacedTexts';
import { bringBackText, discardText } from '@/services/sync/replacedTexts';
import type { ReplacedText } from '@/types/sync';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useJournalQuery } from '../useQuery';

const FAILED = 'The text could not be changed.';

/** For one record or, with null, for the whole journal. */
export function useReplacedTexts(recordId: string | null) {
  const core = useCore();
  const { attempt } = useFeedback();
  const { data, outdated } = useJournalQuery(offeredTexts, recordId);
  return {
    texts: outdated ? [] : (data ?? []),
    bringBack: (text: ReplacedText, keepBoth = false) =>
      attempt(FAILED, () => bringBackText(core, text, { keepBoth })),
    discard: (text: ReplacedText) =>
      attempt(FAILED, () => discardText(core, text)),
  };
}
