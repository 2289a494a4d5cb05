import { GlyphTile } from '@/components/ui/GlyphTile';
import { PhotoRow, type PhotoRowProps } from '@/components/ui/PhotoRow';
import { briefNote } from '@/rules/places/listing';
import { NOT_ON_THE_MAP, notesWithLink } from '@/rules/tips/tips';
import type { Tip } from '@/types/tips';
import { counted, dotted } from '@/utils/text';

interface TipRowProps extends Pick<
  PhotoRowProps,
  'checked' | 'onPress' | 'onLongPress'
> {
  tip: Tip;
  /** Among other things, where it has to say what it is. */
  apart?: boolean;
}

export function TipRow({ tip, apart, ...row }: TipRowProps) {
  return (
    <PhotoRow
      {...row}
      uri={null}
      picture={<GlyphTile grey name={tip.link ? 'link' : 'bookmark'} />}
      title={tip.name}
      subtitle={dotted(
        apart && NOT_ON_THE_MAP,
        tip.town ?? tip.address,
        tip.mealCount > 0 && `${counted(tip.mealCount, 'meal')} waiting`,
        briefNote(notesWithLink(tip)),
      )}
    />
  );
}
