import { Group } from '@/components/layout/Group';
import { ChipStrip } from '@/components/layout/Stack';
import { PhotoCard } from '@/components/ui/PhotoCard';
import { useAlikeEntries } from '@/hooks/food/useAlikeEntries';
import { useGo } from '@/hooks/useGo';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { placeLabel } from '@/rules/labels';
import { dotted } from '@/utils/text';

export function MoreLikeThis({ entryId }: { entryId: string }) {
  const go = useGo();
  const { thumbnail } = usePhotoUris();
  const alike = useAlikeEntries(entryId);
  return alike.length ? (
    <Group title="More like this" gap="sm">
      <ChipStrip>
        {alike.map(({ id, dishName, rating, place, cover }) => (
          <PhotoCard
            key={id}
            uri={thumbnail(cover)}
            title={dishName}
            caption={dotted(`★ ${rating}`, placeLabel(place))}
            onPress={() => go('EntryDetail', { entryId: id }, 'push')}
          />
        ))}
      </ChipStrip>
    </Group>
  ) : null;
}
