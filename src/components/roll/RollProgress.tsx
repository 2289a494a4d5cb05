import type { PickTally } from '@/types/roll';
import { counted } from '@/utils/text';
import { Notice } from '../feedback/Notice';
import { ActionButton } from '../forms/ActionButton';
import { Column, Row } from '../layout/Stack';
import { AppText } from '../ui/AppText';
import { Meter } from '../ui/Meter';

interface RollProgressProps {
  tally: PickTally;
  failure: string | null;
  onRetry(): void;
  onCancel(): void;
}

export function RollProgress({
  tally,
  failure,
  onRetry,
  onCancel,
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
          <AppText kind="label">
            {done} of {counted(total, 'photo')}
          </AppText>
          <Meter label="Preparing photos" fraction={done / total} />
        </Column>
        <ActionButton kind="text" text="Cancel" onPress={onCancel} />
      </Row>
    </>
  );
}
