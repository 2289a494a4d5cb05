import { StyleSheet } from 'react-native';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { ActionButton } from '@/components/forms/ActionButton';
import { ButtonRow, Row } from '@/components/layout/Stack';
import { Sheet } from '@/components/modals/Sheet';
import { AppText } from '@/components/ui/AppText';
import { PhotoCard } from '@/components/ui/PhotoCard';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { useHasLargeText, useIsShort } from '@/theme';
import type { Choice } from '@/types/families';
import { mealDateLabel, placeLabel, starsLabel } from '@/rules/labels';

interface ChoiceSheetProps {
  choice: Choice;
  /** Null is a tie. */
  onAnswer(betterId: string | null): void;
  onUndo?(): void;
  onClose(): void;
}

export function ChoiceSheet({
  choice,
  onAnswer,
  onUndo,
  onClose,
}: ChoiceSheetProps) {
  const { entry, rival, atMost } = choice;
  const { thumbnail } = usePhotoUris();
  const short = useIsShort();
  const large = useHasLargeText();
  useAnnouncement(`${entry.dishName}, or ${rival.dishName}?`);

  return (
    <Sheet title="Which was better?" onClose={onClose}>
      <AppText kind="detail" ink="muted">
        {`Both got ${starsLabel(entry.rating)}. `}
        {atMost > 1
          ? `At most ${atMost} questions for this dish.`
          : 'Tap the one you preferred.'}
      </AppText>
      <Row gap="sm" style={[styles.pair, large && styles.stacked]}>
        {[entry, rival].map(one => (
          <PhotoCard
            key={one.id}
            uri={thumbnail(one.cover)}
            title={one.dishName}
            caption={`${mealDateLabel(one)}\n${placeLabel(one.place)}`}
            style={large ? styles.low : [styles.card, short && styles.low]}
            onPress={() => onAnswer(one.id)}
          />
        ))}
      </Row>
      <ButtonRow>
        {onUndo && (
          <ActionButton
            kind="text"
            icon="rotate-ccw"
            text="Undo"
            grow={1}
            onPress={onUndo}
          />
        )}
        <ActionButton
          kind="text"
          text="Too close to call"
          grow={1}
          onPress={() => onAnswer(null)}
        />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'stretch' },
  stacked: { flexDirection: 'column' },
  card: { flex: 1, minHeight: 200 },
  low: { minHeight: 140 },
});
