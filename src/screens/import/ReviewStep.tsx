import { PlannedRowItem } from '@/components/import/PlannedRowItem';
import { RowList } from '@/components/layout/RowList';
import type { FileStepProps } from '@/hooks/import/useImport';
import { useImportReview } from '@/hooks/import/useImportReview';
import type { PlannedRow } from '@/types/imports';
import { counted } from '@/utils/text';
import { ReviewSummary } from './ReviewSummary';
import { StepPage } from './StepPage';

export function ReviewStep({
  flow,
  file,
  plan,
}: FileStepProps & { plan: PlannedRow[] }) {
  const review = useImportReview(plan, file.choices, flow.choose);
  const { chosenCount } = review;
  const row = (planned: PlannedRow) => (
    <PlannedRowItem
      planned={planned}
      facts={review.factsOf(planned)}
      ticked={review.isTicked(planned)}
      onTick={on => review.tick([planned], on)}
      onPlace={place => review.setPlace(planned, place)}
    />
  );
  return (
    <StepPage
      flow={flow}
      title="Review"
      scroll={false}
      action={{
        text: chosenCount
          ? `Import ${counted(chosenCount, 'row')}`
          : 'Nothing to import',
        disabled: !chosenCount,
        onPress: flow.proceed,
      }}>
      <RowList
        items={review.shown}
        keyOf={planned => planned.id}
        header={
          <ReviewSummary
            flow={flow}
            file={file}
            rowCount={plan.length}
            review={review}
          />
        }
        row={row}
      />
    </StepPage>
  );
}
