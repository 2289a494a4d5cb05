import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { discardMeals, saveReadyMeals } from '@/services/roll/finish';
import { cancelPicks } from '@/services/roll/picks';
import { countedEntries } from '@/utils/text';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useShowEntries } from '../useJournalSearch';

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
  const [saving, setSaving] = useState(false);

  async function save() {
    setSaving(true);
    await attempt(
      'Some meals could not be saved. They are still here.',
      async () => {
        const { saved, finished } = await saveReadyMeals(core);
        if (saved) {
          toast({ text: `${countedEntries(saved)} saved` });
        }
        if (finished && navigation.isFocused()) {
          showEntries();
        }
      },
    );
    setSaving(false);
  }

  const discard = () =>
    attempt('The meals could not be discarded.', async () => {
      if (await confirm(DISCARDING)) {
        await cancelPicks(core);
        await discardMeals(core, () => true);
      }
    });

  return { saving, save, discard };
}
