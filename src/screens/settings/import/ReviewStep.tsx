import { PlannedRowItem } from '@/components/import/PlannedRowItem';
import { RowList } from '@/components/layout/RowList';
import { useCore } from '@/hooks/useCore';
import type { ImportFlow, OpenFile } from '@/hooks/import/useImport';
import { useImportReview } from '@/hooks/import/useImportReview';
import type { PlannedRow } from '@/types/imports';
import { counted } from '@/utils/text';
import { ReviewSummary } from './ReviewSummary';
import { StepPage } from './StepPage';

interface ReviewStepProps {
  flow: ImportFlow;
  file: OpenFile;
  plan: PlannedRow[];
}

export function ReviewStep({ flow, file, plan }: ReviewStepProps) {
  const review = useImportReview(plan);
  const { chosen, standIns } = review;
  const { clock } = useCore().device;
  const row = (planned: PlannedRow) => (
    <PlannedRowItem
      planned={planned}
      ticked={review.isTicked(planned)}
      offsetAt={clock.utcOffsetAt}
      onTick={on => review.tick([planned], on)}
      onRejectMatch={() => review.rejectMatch(planned)}
    />
  );
  return (
    <StepPage
      flow={flow}
      title="Review"
      scroll={false}
      action={{
        text: chosen.length
          ? `Import ${counted(chosen.length, 'row')}`
          : 'Nothing to import',
        disabled: !chosen.length,
        onPress: () => flow.importRows(file, chosen, standIns),
      }}>
      <RowList
        items={review.shown}
        keyOf={planned => planned.key}
        header={<ReviewSummary file={file} review={review} />}
        row={row}
      />
    </StepPage>
  );
}
