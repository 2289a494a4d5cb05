import { RowList } from '@/components/layout/RowList';
import { PhotoChoices, PHOTOS_ACROSS } from '@/components/roll/PhotoChoices';
import { AppText } from '@/components/ui/AppText';
import { useAsidePhotos } from '@/hooks/roll/useRoll';
import { chunked } from '@/utils/collections';

interface AsideGridProps {
  chosen: string[];
  onToggle(id: string): void;
}

export function AsideGrid(choice: AsideGridProps) {
  const photos = useAsidePhotos().map((photo, index) => ({
    ...photo,
    label: `Photo ${index + 1}`,
  }));
  const renderLine = (line: typeof photos) => (
    <PhotoChoices photos={line} {...choice} />
  );
  return (
    <RowList
      items={chunked(photos, PHOTOS_ACROSS)}
      header={
        <AppText kind="detail" ink="muted">
          These do not look like food, so they stay out of your journal. Choose
          any that belong in it.
        </AppText>
      }
      keyOf={([first]) => first?.id ?? ''}
      row={renderLine}
    />
  );
}
