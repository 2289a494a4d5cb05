import { useController } from 'react-hook-form';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { FormTextField } from '@/components/forms/FormTextField';
import { ChipStrip } from '@/components/layout/Stack';
import { Chip } from '@/components/ui/Chip';
import type { PlaceFacts } from '@/rules/places/placeFacts';
import { categoryLabel, VENUE_CATEGORIES } from '@/rules/venues/venueCategory';

function KindField({ first }: { first: string }) {
  const { field } = useController<PlaceFacts, 'category'>({ name: 'category' });
  const kinds = [...new Set([first, ...VENUE_CATEGORIES])].filter(Boolean);
  return (
    <FieldFrame label="Kind">
      <ChipStrip>
        {kinds.map(kind => (
          <Chip
            key={kind}
            text={categoryLabel(kind) ?? kind}
            selected={kind === field.value}
            onPress={() => field.onChange(kind === field.value ? '' : kind)}
          />
        ))}
      </ChipStrip>
    </FieldFrame>
  );
}

export function PlaceFactFields({ start }: { start: PlaceFacts }) {
  return (
    <>
      <KindField first={start.category} />
      <FormTextField
        name="cuisine"
        label="Cuisine"
        placeholder="Such as Georgian, or seafood"
      />
      <FormTextField
        name="address"
        label="Address"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <FormTextField
        name="town"
        label="Town"
        placeholder="Worked out from the pin"
        autoCapitalize="words"
      />
      <FormTextField
        name="website"
        label="Website"
        placeholder="Optional"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        name="phone"
        label="Phone"
        placeholder="Optional"
        inputMode="tel"
      />
    </>
  );
}
