import { useState } from 'react';
import { SearchField } from '@/components/forms/SearchField';
import { MenuSheet } from '@/components/modals/MenuSheet';
import { Sheet } from '@/components/modals/Sheet';
import { AppText } from '@/components/ui/AppText';
import { usePlacesNamed } from '@/hooks/places/usePlace';
import { usePlaceActions } from '@/hooks/places/usePlaceActions';
import type { Place, Tag } from '@/types/journal';
import { EditPlaceSheet } from './EditPlaceSheet';
import { NoteSheet } from './NoteSheet';
import { PlaceRows } from './PlaceRows';

export type PlaceSheet = 'menu' | 'edit' | 'note' | 'merge';

interface PlaceMenuProps {
  place: Place;
  tags: Tag[];
  sheet: PlaceSheet | null;
  onSheet(sheet: PlaceSheet | null): void;
  /** Called when the place has lost its pin. */
  onGone?(): void;
}

const MERGE_CANDIDATES = 7;

export function PlaceMenu({
  place,
  tags,
  sheet,
  onSheet: setSheet,
  onGone,
}: PlaceMenuProps) {
  const actions = usePlaceActions();
  const close = () => setSheet(null);
  return (
    <>
      {sheet === 'menu' && (
        <MenuSheet
          title={place.name}
          onClose={close}
          items={[
            {
              icon: 'edit-2',
              title: 'Edit place',
              subtitle: 'Name, notes, tags, cuisine and address',
              onPress: () => setSheet('edit'),
            },
            {
              icon: 'map-pin',
              title: 'Move the pin',
              onPress: () => actions.move(place),
            },
            {
              icon: 'slash',
              title: place.closed ? 'Mark as open' : 'Mark as closed',
              onPress: () => actions.change(place, { closed: !place.closed }),
            },
            {
              icon: 'home',
              title: place.isHome ? 'This is not my home' : 'This is my home',
              subtitle:
                'Home stays out of Tonight, your watch and exported lists',
              onPress: () => actions.change(place, { isHome: !place.isHome }),
            },
            {
              icon: 'git-merge',
              title: 'Merge with another place',
              onPress: () => setSheet('merge'),
            },
            place.isWish && {
              icon: 'trash-2',
              tone: 'danger',
              title: 'Remove from Want to try',
              onPress: async () => (await actions.unwish(place)) && onGone?.(),
            },
          ]}
        />
      )}
      {sheet === 'edit' && (
        <EditPlaceSheet place={place} tags={tags} onClose={close} />
      )}
      {sheet === 'note' && <NoteSheet place={place} onClose={close} />}
      {sheet === 'merge' && (
        <Sheet title="Choose the place to keep" onClose={close}>
          <MergeChoices
            place={place}
            onChoose={async kept =>
              (await actions.merge(place, kept)) && close()
            }
          />
        </Sheet>
      )}
    </>
  );
}

function MergeChoices({
  place,
  onChoose,
}: {
  place: Place;
  onChoose(kept: Place): void;
}) {
  const [text, setText] = useState('');
  const others = usePlacesNamed(text, place, MERGE_CANDIDATES).data?.filter(
    ({ id }) => id !== place.id,
  );
  return (
    <>
      <SearchField
        label="Search your places"
        placeholder="Search your places"
        value={text}
        onChangeText={setText}
      />
      {others?.length === 0 && (
        <AppText ink="muted">No other place found.</AppText>
      )}
      <PlaceRows places={others ?? []} onPress={onChoose} />
    </>
  );
}
