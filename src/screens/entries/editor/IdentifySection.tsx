import { FoodGuessCard } from '@/components/entry/FoodGuessCard';
import { Notice } from '@/components/feedback/Notice';
import { ActionButton } from '@/components/forms/ActionButton';
import { Column } from '@/components/layout/Stack';
import { useFoodGuess } from '@/hooks/editor/useFoodGuess';
import type { DishSuggestion } from '@/types/food';

interface IdentifySectionProps {
  /** The entry's first photo. */
  photoId: string | null;
  onAccept(suggestion: DishSuggestion): void;
}

export function IdentifySection({ photoId, onAccept }: IdentifySectionProps) {
  // The key drops an answer, shown or still to come, once its photo is no longer first.
  return photoId === null ? null : (
    <PhotoIdentifier key={photoId} photoId={photoId} onAccept={onAccept} />
  );
}

function PhotoIdentifier({
  photoId,
  onAccept,
}: IdentifySectionProps & { photoId: string }) {
  const { attempt, identify, dismiss } = useFoodGuess(photoId);
  const busy = attempt.status === 'busy';

  function accept({ dish, kcal }: DishSuggestion) {
    dismiss();
    onAccept({ dish, kcal });
  }

  return (
    <Column gap="sm" aria-live="polite">
      {attempt.status === 'answered' ? (
        <FoodGuessCard
          guess={attempt.guess}
          onAccept={accept}
          onIgnore={dismiss}
        />
      ) : (
        <ActionButton
          text={busy ? 'Identifying…' : 'Identify'}
          kind="outlined"
          icon="zap"
          busy={busy}
          onPress={identify}
        />
      )}
      {attempt.status === 'failed' && (
        <Notice
          tone="danger"
          text="This photo couldn’t be identified. Try again, or type the name yourself."
        />
      )}
    </Column>
  );
}
