import { Notice } from '@/components/feedback/Notice';
import { ActionButton } from '@/components/forms/ActionButton';
import { ListRow } from '@/components/ui/ListRow';
import { Meter } from '@/components/ui/Meter';
import { useOlderPhotos } from '@/hooks/food/useOlderPhotos';
import { counted, countedDishes } from '@/utils/text';

const TITLE = 'Learn from older photos';

/** In the page and not a sheet, so that the rest of the app can be used meanwhile. */
export function OlderPhotosRow() {
  const { waiting, progress, problem, result, start, cancel } =
    useOlderPhotos();
  if (progress) {
    return (
      <>
        <ListRow
          icon="zap"
          title={TITLE}
          subtitle={`${progress.doing}…`}
          control={<ActionButton kind="text" text="Stop" onPress={cancel} />}
        />
        <Meter label={TITLE} fraction={progress.fraction} />
      </>
    );
  }
  if (!waiting) {
    return result ? (
      <ListRow
        icon="check"
        tone="success"
        title="Identify is up to date"
        subtitle={`It learnt from ${counted(result.learnt, 'photo')}`}
      />
    ) : null;
  }
  return (
    <>
      <ListRow
        icon="zap"
        title={TITLE}
        subtitle={
          result?.failed === waiting
            ? `${counted(waiting, 'photo')} could not be read. Tap to try again.`
            : `Identify has not seen ${countedDishes(waiting)} of yours`
        }
        onPress={start}
      />
      {problem ? <Notice tone="danger" text={problem} /> : null}
    </>
  );
}
