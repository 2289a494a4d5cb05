import { useState } from 'react';
import { useController } from 'react-hook-form';
import { RowField } from '@/components/forms/RowField';
import { Column } from '@/components/layout/Stack';
import { useFormValue } from '@/hooks/editor/useEditorHints';
import { useEditorFix } from '@/hooks/editor/useEditorFix';
import { useOpenForm } from '@/hooks/editor/useOpenForm';
import { usePlacePicker } from '@/hooks/places/usePlacePicker';
import { useTownAt } from '@/hooks/places/useTownAt';
import { useRoughPosition } from '@/hooks/usePosition';
import { companyOnMoving } from '@/rules/editor/entryForm';
import { NEAR_METRES } from '@/rules/editor/preselect';
import { newPlaceLabel, placeSource } from '@/rules/editor/sources';
import { metresBetween } from '@/rules/geo';
import { placeLabel } from '@/rules/labels';
import type { EditorStart } from '@/services/editor/drafts';
import type { EntryForm, Table } from '@/types/drafts';
import type { Point } from '@/types/geo';
import type { PlaceChoice } from '@/types/journal';
import { PlaceChips } from './PlaceChips';

interface PlaceFieldProps {
  start: EditorStart;
  table: Table | null;
}

export function PlaceField({ start, table }: PlaceFieldProps) {
  const form = useOpenForm();
  const { fieldState } = useController<EntryForm, 'place'>({
    name: 'place',
  });
  const place = useFormValue('place');
  const placeSetBy = useFormValue('placeSetBy');
  const fix = useFormValue('fix');
  const looking =
    useEditorFix(start.resumed, !!place) && placeSetBy === 'default';
  const position = useRoughPosition();
  const pickPlace = usePlacePicker();
  const town = useTownAt(place?.name ? null : place);

  // Once a chip is tapped the chips stay as they are, so that a wrong tap is easy to mend.
  const [chipsAround, setChipsAround] = useState<Point | null>(null);
  const guessedAt = placeSetBy === 'default' ? (fix ?? place) : place;
  const near = (placeSetBy === 'user' && chipsAround) || guessedAt;

  function choose(choice: PlaceChoice, inPicker: boolean) {
    setChipsAround(inPicker ? null : near);
    form.change({
      placeSetBy: 'user',
      pinConfirmed: inPicker,
      place: choice,
      companions: companyOnMoving(form.read(), table, choice),
    });
  }

  async function openPicker() {
    const choice = await pickPlace({
      title: 'Where was it?',
      near: place ?? position,
      current: place,
    });
    if (choice) {
      choose(choice, true);
    }
  }

  const seated =
    start.table?.isUnnamed === false &&
    place?.placeId === start.form.place?.placeId;
  const unplaced = looking ? 'Finding where you are…' : 'Choose a place';
  const stillThere =
    !!position &&
    !!guessedAt &&
    metresBetween(position, guessedAt) <= NEAR_METRES;

  return (
    <Column>
      <RowField
        label="Place"
        icon="map-pin"
        value={place ? placeLabel(place) || newPlaceLabel(town) : unplaced}
        detail={placeSource({
          place,
          placeSetBy,
          original: start.form.original,
          table,
          stillThere,
        })}
        error={fieldState.error?.message}
        onPress={openPicker}
      />
      {!seated && (
        <PlaceChips
          near={near}
          chosen={place}
          onChoose={choice => choose(choice, false)}
        />
      )}
    </Column>
  );
}
