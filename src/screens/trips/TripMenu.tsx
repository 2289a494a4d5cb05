import { type Ref, useState } from 'react';
import type { TextInput } from 'react-native';
import { ActionButton } from '@/components/forms/ActionButton';
import { TextField } from '@/components/forms/TextField';
import { MenuSheet } from '@/components/modals/MenuSheet';
import { Sheet } from '@/components/modals/Sheet';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useTripActions } from '@/hooks/trips/useTrips';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { nameAfter } from '@/rules/trips/wording';
import type { TripInFull } from '@/services/trips/readTrips';
import { daysLabel } from '@/rules/insights/wording';
import { counted, dotted, fitsLength, singleLine } from '@/utils/text';
import { useFocusOnShown } from '@/components/modals/useFocusOnShown';

interface NameFormProps {
  trip: TripInFull;
  field: Ref<TextInput>;
  onEdit(): void;
  onDone(): void;
}

function NameForm({ trip, field, onEdit, onDone }: NameFormProps) {
  const { rename } = useTripActions(trip);
  const [text, setText] = useState(trip.name ?? '');
  const name = singleLine(text);
  const fits = fitsLength(name, MAX_NAME_LENGTH);
  const save = async () => fits && (await rename(name)) && onDone();
  return (
    <>
      <TextField
        label="Trip name"
        ref={field}
        placeholder={nameAfter(trip.cities)}
        value={text}
        error={
          fits ? null : `Use at most ${counted(MAX_NAME_LENGTH, 'character')}.`
        }
        onChangeText={typed => {
          setText(typed);
          onEdit();
        }}
        onSubmitEditing={save}
      />
      <ActionButton text="Save" onPress={save} />
    </>
  );
}

interface TripMenuProps {
  trip: TripInFull;
  look: 'plain' | 'overPhoto';
  onDismissed(): void;
}

export function TripMenu({ trip, look, onDismissed }: TripMenuProps) {
  const actions = useTripActions(trip);
  const [open, setOpen] = useState(false);
  const [renaming, setRenaming] = useState(false);
  const { cancel, done, onEdit } = useDiscardGuard(() => setRenaming(false));
  const [field, focus] = useFocusOnShown();
  const { next } = trip;
  return (
    <>
      <IconButton
        icon="more-horizontal"
        label="Trip menu"
        look={look}
        onPress={() => setOpen(true)}
      />
      {renaming && (
        <Sheet title="Rename this trip" onClose={cancel} onShown={focus}>
          <NameForm trip={trip} field={field} onEdit={onEdit} onDone={done} />
        </Sheet>
      )}
      {open && (
        <MenuSheet
          title={trip.title}
          onClose={() => setOpen(false)}
          items={[
            {
              icon: 'edit-2',
              title: 'Rename',
              onPress: () => setRenaming(true),
            },
            !!next &&
              !trip.dismissed && {
                icon: 'link',
                title: 'Join to the next trip',
                subtitle: dotted(
                  next.title,
                  daysLabel(next.fromDay, next.toDay),
                ),
                onPress: () => actions.join(next),
              },
            trip.joined && {
              icon: 'scissors',
              title: 'Separate the joined trips',
              onPress: actions.separate,
            },
            trip.dismissed
              ? {
                  icon: 'eye',
                  title: 'Show among my trips again',
                  onPress: actions.bringBack,
                }
              : {
                  icon: 'eye-off',
                  title: 'This was not a trip',
                  subtitle: 'Its entries stay in the journal',
                  onPress: async () =>
                    (await actions.dismiss()) && onDismissed(),
                },
          ]}
        />
      )}
    </>
  );
}
