import { useState } from 'react';
import { ActionButton } from '@/components/forms/ActionButton';
import { TextField } from '@/components/forms/TextField';
import { MenuSheet } from '@/components/modals/MenuSheet';
import { Sheet } from '@/components/modals/Sheet';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useTripActions } from '@/hooks/trips/useTrips';
import { useFeedback } from '@/hooks/useFeedback';
import { nameAfter } from '@/rules/trips/wording';
import type { TripInFull } from '@/services/trips/readTrips';
import { daysLabel } from '@/rules/insights/wording';
import { counted, dotted, fitsLength, singleLine } from '@/utils/text';

function RenameSheet({ trip, onClose }: { trip: TripInFull; onClose(): void }) {
  const { rename } = useTripActions(trip);
  const { confirm } = useFeedback();
  const [text, setText] = useState(trip.name ?? '');
  const name = singleLine(text);
  const fits = fitsLength(name, MAX_NAME_LENGTH);
  const save = async () => fits && (await rename(name)) && onClose();
  const cancel = async () =>
    (name === (trip.name ?? '') ||
      (await confirm({
        title: 'Discard this name?',
        message: 'The trip keeps the one that it has.',
        verb: 'Discard',
        danger: true,
      }))) &&
    onClose();
  return (
    <Sheet title="Rename this trip" onClose={cancel}>
      <TextField
        label="Trip name"
        autoFocus
        placeholder={nameAfter(trip.cities)}
        value={text}
        error={
          fits ? null : `Use at most ${counted(MAX_NAME_LENGTH, 'character')}.`
        }
        onChangeText={setText}
        onSubmitEditing={save}
      />
      <ActionButton text="Save" onPress={save} />
    </Sheet>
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
        <RenameSheet trip={trip} onClose={() => setRenaming(false)} />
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
