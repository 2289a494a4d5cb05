import { useRef, useState } from 'react';
import { giveVerdict, takeBackVerdict } from '@/services/families/rank';
import { nextChoice, readStanding } from '@/services/families/readRanking';
import type { Choice, RankingArea } from '@/types/families';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';

interface Round {
  choice: Choice;
  /** The answer that led here, which Undo takes back. */
  after?: { verdictId: string; round: Round };
}

/** A run of "Which was better?" questions, until an entry has its place or a family has no ties. */
export function useComparing(
  about: { entryId: string } | { family: string; area: RankingArea },
) {
  const core = useCore();
  const { attempt, toast } = useFeedback();
  const [round, setRound] = useState<Round | null>(null);
  const saving = useRef(false);

  async function save(failure: string, work: () => Promise<void>) {
    if (!saving.current) {
      saving.current = true;
      await attempt(failure, work);
      saving.current = false;
    }
  }

  const nextAfter = async ({ entry }: Choice) =>
    'family' in about
      ? nextChoice(core.journal, { ...about, entryId: entry.id })
      : ((await readStanding(core.journal, entry.id))?.choice ?? null);

  const undo = (after: NonNullable<Round['after']>) =>
    save('That could not be undone.', async () => {
      await takeBackVerdict(core, after.round.choice, after.verdictId);
      setRound(after.round);
    });

  const answer = (asked: Round, betterId: string | null) =>
    save('Your answer could not be saved.', async () => {
      const verdictId = await giveVerdict(core, asked.choice, betterId);
      const choice = await nextAfter(asked.choice);
      const after = { verdictId, round: asked };
      setRound(open => open && choice && { choice, after });
      if (!choice) {
        toast({
          text: 'Ranked',
          action: { text: 'Undo', onPress: () => undo(after) },
        });
      }
    });

  const after = round?.after;
  return {
    start: (choice: Choice) => setRound({ choice }),
    /** The props of the sheet, while a question is open. */
    asking: round && {
      choice: round.choice,
      onAnswer: (betterId: string | null) => answer(round, betterId),
      onUndo: after && (() => undo(after)),
      onClose: () => setRound(null),
    },
  };
}
