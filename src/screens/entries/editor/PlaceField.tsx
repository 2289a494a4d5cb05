import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { PastDishes } from '@/components/entry/PastDishes';
import { SelectField } from '@/components/forms/SelectField';
import { Column } from '@/components/layout/Stack';
import { useDishesHadHere, useFormValue } from '@/hooks/editor/useEditorHints';
import { usePreselectedPlace } from '@/hooks/editor/usePreselectedPlace';
import { usePlacePicker } from '@/hooks/places/usePlacePicker';
import { usePosition } from '@/hooks/usePosition';
import { pinChoice } from '@/rules/placeIdentity';
import type { EntryForm, SetBy } from '@/types/drafts';
import type { Point } from '@/types/geo';
import type { PlaceChoice } from '@/types/journal';
import { NearbyChips } from '../../places/NearbyChips';

const UNNAMED: Record<SetBy, string> = {
  default: 'Where you are now',
  photo: 'Where the photo was taken',
  user: 'Dropped pin',
};

export function PlaceField({ resumed }: { resumed: boolean }) {
  const { setValue } = useFormContext<EntryForm>();
  const { field, fieldState } = useController<EntryForm, 'place'>({
    name: 'place',
  });
  const place = field.value;
  const setBy = useFormValue('placeSetBy');
  const isEdit = useFormValue('original') !== null;
  const looking = usePreselectedPlace(resumed);
  const { position } = usePosition();
  const pickPlace = usePlacePicker();
  const hadHere = useDishesHadHere();

  // Once a chip is tapped the chips stay as they are, so that a wrong tap is easy to mend.
  const [chipsAround, setChipsAround] = useState<Point | null>(null);
  const near = setBy === 'user' ? chipsAround : place;

  function choose(choice: PlaceChoice, around: Point | null) {
    setChipsAround(around);
    setValue('placeSetBy', 'user');
    field.onChange(choice);
  }

  async function openPicker() {
    const choice = await pickPlace({
      title: 'Where was it?',
      near: place ?? position,
      current: place,
    });
    if (choice) {
      choose(choice, null);
    }
  }

  return (
    <Column gap="xs">
      <SelectField
        label="Place"
        icon="map-pin"
        value={place && (place.name || UNNAMED[setBy])}
        detail={place?.address}
        placeholder={
          looking && setBy === 'default'
            ? 'Finding where you are…'
            : 'Choose a place'
        }
        hint={
          setBy === 'photo' && !place
            ? 'The photo does not say where it was taken.'
            : null
        }
        error={fieldState.error?.message}
        onPress={openPicker}
      />
      {near && (
        <NearbyChips
          near={near}
          chosen={place}
          onChoose={choice => choose(choice ?? pinChoice(near), near)}
        />
      )}
      {!isEdit && hadHere.length > 0 && <PastDishes dishes={hadHere} />}
    </Column>
  );
}
