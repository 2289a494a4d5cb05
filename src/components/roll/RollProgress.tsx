import type { PickTally } from '@/types/roll';
import { counted, grouped } from '@/utils/text';
import { Notice } from '../feedback/Notice';
import { ActionButton } from '../forms/ActionButton';
import { Column, Row } from '../layout/Stack';
import { AppText } from '../ui/AppText';
import { Meter } from '../ui/Meter';

interface RollProgressProps {
  tally: PickTally;
  /** Whether the latest meal may get more photos, and so cannot be saved yet. */
  midMeal: boolean;
  failure: string | null;
  onRetry(): void;
  onStop(): void;
}

export function RollProgress({
  tally,
  midMeal,
  failure,
  onRetry,
  onStop,
}: RollProgressProps) {
  const total = Object.values(tally).reduce((sum, count) => sum + count, 0);
  const done = total - (tally.waiting ?? 0);
  return (
    <>
      {failure && (
        <Notice
          tone="danger"
          text={failure}
          action={{ text: 'Try again', onPress: onRetry }}
        />
      )}
      <Row gap="md">
        <Column fill gap="xs">
          <AppText kind="label" numberOfLines={1}>
            {grouped(done)} of {counted(total, 'photo')}
            {midMeal && (
              <AppText kind="detail" ink="muted">
                {' · finishing a meal'}
              </AppText>
            )}
          </AppText>
          <Meter label="Preparing photos" fraction={done / total} />
        </Column>
        <ActionButton kind="text" text="Stop" onPress={onStop} />
      </Row>
    </>
  );
}
