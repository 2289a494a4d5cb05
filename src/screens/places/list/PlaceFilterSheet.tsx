import { useState } from 'react';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { ChipStrip, ChipWrap } from '@/components/layout/Stack';
import { TagToggles } from '@/components/tags/TagToggles';
import { FilterFrame } from '@/components/search/FilterFrame';
import { Chip } from '@/components/ui/Chip';
import { useCuisines } from '@/hooks/places/usePlaceList';
import { useRoughPosition } from '@/hooks/usePosition';
import { useTags } from '@/hooks/tags/useTags';
import { EVERY_PLACE, orderInUse } from '@/rules/places/listing';
import { useIsShort } from '@/theme';
import type { PlaceChoices } from '@/types/places';

interface PlaceFilterSheetProps {
  applied: PlaceChoices;
  onApply(choices: PlaceChoices): void;
  onClose(): void;
}

const ORDERS = [
  { value: 'rating', text: 'Rating' },
  { value: 'distance', text: 'Distance' },
  { value: 'date', text: 'Date' },
] as const;

const FIRST_FEW = 8;

export function PlaceFilterSheet({
  applied,
  onApply,
  onClose,
}: PlaceFilterSheetProps) {
  const [draft, setDraft] = useState(applied);
  const [allCuisines, setAllCuisines] = useState(false);
  const origin = useRoughPosition();
  const tags = useTags().data ?? [];
  const cuisines = useCuisines().data ?? [];
  const Chips = useIsShort() ? ChipStrip : ChipWrap;
  const change = (changes: Partial<PlaceChoices>) =>
    setDraft({ ...draft, ...changes });
  const shown = cuisines.filter(
    ({ name }, index) =>
      allCuisines || index < FIRST_FEW || name === applied.cuisine,
  );

  return (
    <FilterFrame
      orders={ORDERS.filter(
        ({ value }) => orderInUse({ ...draft, origin, order: value }) === value,
      )}
      order={orderInUse({ ...draft, origin })}
      onOrder={order => change({ order })}
      onReset={() =>
        change({ ...EVERY_PLACE, shelf: draft.shelf, text: draft.text })
      }
      onApply={() => onApply(draft)}
      onClose={onClose}>
      {cuisines.length > 0 && (
        <FieldFrame label="Cuisine">
          <Chips>
            {shown.map(({ name }) => (
              <Chip
                key={name}
                text={name}
                selected={name === draft.cuisine}
                onPress={() =>
                  change({ cuisine: name === draft.cuisine ? null : name })
                }
              />
            ))}
            {shown.length < cuisines.length && (
              <Chip
                text="More cuisines"
                look="tinted"
                onPress={() => setAllCuisines(true)}
              />
            )}
          </Chips>
        </FieldFrame>
      )}
      {tags.length > 0 && (
        <FieldFrame label="With all these tags">
          <Chips>
            <TagToggles
              tags={tags}
              firstFew={FIRST_FEW}
              selected={draft.tagKeys}
              onChange={tagKeys => change({ tagKeys })}
            />
          </Chips>
        </FieldFrame>
      )}
    </FilterFrame>
  );
}
