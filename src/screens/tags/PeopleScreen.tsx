import { useState } from 'react';
import { BlankState } from '@/components/feedback/BlankState';
import { Pending } from '@/components/feedback/Pending';
import { ActionButton } from '@/components/forms/ActionButton';
import { TextField } from '@/components/forms/TextField';
import { Page } from '@/components/layout/Page';
import { RowList } from '@/components/layout/RowList';
import { ButtonRow } from '@/components/layout/Stack';
import { Sheet } from '@/components/modals/Sheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useShowEntries } from '@/hooks/search/useJournalSearch';
import { usePeople, usePersonActions } from '@/hooks/tags/usePeople';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { tagKey, tagNameProblem } from '@/rules/tags';
import type { Person } from '@/types/journal';
import type { ScreenProps } from '@/types/routes';
import { countedEntries } from '@/utils/text';

export function PeopleScreen({ navigation }: ScreenProps<'People'>) {
  const query = usePeople();
  const people = query.data;
  const showEntries = useShowEntries();
  const [editing, setEditing] = useState<Person | null>(null);
  const { cancel, done, onEdit } = useDiscardGuard(() => setEditing(null));

  const row = (person: Person) => (
    <ListRow
      icon="user"
      title={person.name}
      subtitle={countedEntries(person.entryCount)}
      control={
        <IconButton
          icon="edit-2"
          look="quiet"
          label={`Edit ${person.name}`}
          onPress={() => setEditing(person)}
        />
      }
      onPress={() => showEntries({ tagKeys: [person.key] })}
    />
  );

  return (
    <Page title="People" scroll={false} onBack={navigation.goBack}>
      {!people && <Pending query={query} />}
      {people?.length === 0 && (
        <BlankState
          icon="users"
          title="Nobody yet"
          message="Tap With in an entry to note who you ate with. Your contacts are never read."
        />
      )}
      {!!people?.length && (
        <RowList items={people} keyOf={person => person.key} row={row} />
      )}
      {editing && (
        <Sheet title={editing.name} onClose={cancel}>
          <PersonForm
            person={editing}
            everyone={people ?? []}
            onEdit={onEdit}
            onDone={done}
          />
        </Sheet>
      )}
    </Page>
  );
}

interface PersonFormProps {
  person: Person;
  everyone: Person[];
  onEdit(): void;
  onDone(): void;
}

function PersonForm({ person, everyone, onEdit, onDone }: PersonFormProps) {
  const { rename, merge, remove } = usePersonActions();
  const [name, setName] = useState(person.name);
  const problem = tagNameProblem(name, 'person');

  async function save() {
    const namesake = everyone.find(
      other => other.key !== person.key && tagKey(other.name) === tagKey(name),
    );
    if (
      !problem &&
      (await (namesake ? merge(person, namesake) : rename(person, name)))
    ) {
      onDone();
    }
  }

  return (
    <>
      <TextField
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        value={name}
        error={problem}
        onChangeText={text => {
          setName(text);
          onEdit();
        }}
        onSubmitEditing={save}
      />
      <ButtonRow>
        <ActionButton
          kind="danger"
          text="Remove"
          grow={1}
          onPress={async () => (await remove(person)) && onDone()}
        />
        <ActionButton text="Save" grow={3} onPress={save} />
      </ButtonRow>
    </>
  );
}
