import { Group } from '@/components/layout/Group';
import { ChipWrap } from '@/components/layout/Stack';
import { Chip } from '@/components/ui/Chip';
import { PhotoRow } from '@/components/ui/PhotoRow';
import { Stars } from '@/components/ui/Stars';
import { useShowEntries } from '@/hooks/search/useJournalSearch';
import { useMealOf } from '@/hooks/entries/useEntry';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { useGo } from '@/hooks/useGo';
import type { Entry } from '@/types/journal';
import { priceLabel } from '@/rules/labels';

const MAX_OTHERS = 12;

/** Who was at the table, and what else was on it. */
export function MealFacts({ entry }: { entry: Entry }) {
  const go = useGo();
  const showEntries = useShowEntries();
  const { thumbnail } = usePhotoUris();
  const meal = useMealOf(entry);
  const others = meal?.dishes.filter(dish => dish.id !== entry.id) ?? [];
  return (
    <>
      {entry.people.length > 0 && (
        <Group title="With">
          <ChipWrap>
            {entry.people.map(({ key, name }) => (
              <Chip
                key={key}
                icon="user"
                text={name}
                onPress={() => showEntries({ tagKeys: [key] })}
              />
            ))}
          </ChipWrap>
        </Group>
      )}
      {others.length > 0 && (
        <Group
          title="Also at this meal"
          aside={
            others.length > MAX_OTHERS
              ? `${MAX_OTHERS} of ${others.length}`
              : undefined
          }>
          {others.slice(0, MAX_OTHERS).map(dish => (
            <PhotoRow
              key={dish.id}
              uri={thumbnail(dish.cover)}
              title={dish.dishName}
              subtitle={
                dish.priceAmount === null
                  ? null
                  : priceLabel(dish.priceAmount, dish.currency)
              }
              detail={<Stars rating={dish.rating} />}
              onPress={() => go('EntryDetail', { entryId: dish.id })}
            />
          ))}
        </Group>
      )}
    </>
  );
}
