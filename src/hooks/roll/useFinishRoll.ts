import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { discardRoll, saveReadyDishes } from '@/services/roll/lifecycle';
import { countedEntries } from '@/utils/text';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useShowEntries } from '../search/useJournalSearch';

const DISCARDING = {
  title: 'Discard these meals?',
  message:
    'Their names and ratings will be lost. The photos stay in your library.',
  verb: 'Discard',
  danger: true,
};

export function useFinishRoll() {
  const core = useCore();
  const navigation = useNavigation();
  const showEntries = useShowEntries();
  const { attempt, confirm, toast } = useFeedback();
  const [saving, setSaving] = useState<{ count: number; fraction: number }>();

  async function save(count: number) {
    const onProgress = (fraction: number) => setSaving({ count, fraction });
    onProgress(0);
    await attempt(
      'Some dishes could not be saved. They are still here.',
      async () => {
        const { saved, finished } = await saveReadyDishes(core, { onProgress });
        if (saved) {
          core.device.hapticTap();
          toast({ text: `${countedEntries(saved)} saved` });
        }
        if (finished && navigation.isFocused()) {
          showEntries();
        }
      },
    );
    setSaving(undefined);
  }

  const discard = () =>
    attempt('The meals could not be discarded.', async () => {
      if (await confirm(DISCARDING)) {
        await discardRoll(core);
      }
    });

  return { saving, save, discard };
}
