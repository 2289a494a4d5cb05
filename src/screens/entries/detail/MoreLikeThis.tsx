import { StackActions, useNavigation } from '@react-navigation/native';
import { Group } from '@/components/layout/Group';
import { ChipStrip } from '@/components/layout/Stack';
import { PhotoCard } from '@/components/ui/PhotoCard';
import { useAlikeEntries } from '@/hooks/food/useAlikeEntries';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { dotted } from '@/utils/text';

export function MoreLikeThis({ entryId }: { entryId: string }) {
  const navigation = useNavigation();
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
            caption={dotted(`★ ${rating}`, place.name)}
            onPress={() =>
              navigation.dispatch(
                StackActions.push('EntryDetail', { entryId: id }),
              )
            }
          />
        ))}
      </ChipStrip>
    </Group>
  ) : null;
}
