import { type Ref, useState } from 'react';
import type { TextInput } from 'react-native';
import { ActionButton } from '@/components/forms/ActionButton';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { TextField } from '@/components/forms/TextField';
import { ButtonRow } from '@/components/layout/Stack';
import { ColorPicker } from '@/components/tags/ColorPicker';
import { useTagActions } from '@/hooks/tags/useTags';
import { nthTagColor, tagKey, tagNameProblem } from '@/rules/tags';
import type { TagUsage } from '@/types/journal';

interface TagFormProps {
  /** Left out for a new tag. */
  tag?: TagUsage;
  allTags: TagUsage[];
  field: Ref<TextInput>;
  onEdit(): void;
  onDone(): void;
}

export function TagForm({ tag, allTags, field, onEdit, onDone }: TagFormProps) {
  const actions = useTagActions();
  const [name, setName] = useState(tag?.name ?? '');
  const [color, setColor] = useState(tag?.color ?? nthTagColor(allTags.length));
  const [error, setError] = useState<string | null>(null);
  const finish = async (outcome: Promise<boolean>) =>
    (await outcome) && onDone();

  function save() {
    const namesake = allTags.find(
      other => tagKey(other.name) === tagKey(name) && other.key !== tag?.key,
    );
    const problem =
      tagNameProblem(name) ??
      (namesake && !tag ? `You already have “${namesake.name}”.` : null);
    if (problem) {
      setError(problem);
    } else if (tag) {
      void finish(
        namesake
          ? actions.merge(tag, namesake)
          : actions.change(tag, { name, color }),
      );
    } else {
      void finish(actions.create({ name, color }));
    }
  }

  return (
    <>
      <TextField
        ref={field}
        label="Tag name"
        autoCapitalize="none"
        value={name}
        error={error}
        onChangeText={text => {
          setName(text);
          setError(null);
          onEdit();
        }}
        onSubmitEditing={save}
      />
      <FieldFrame label="Colour">
        <ColorPicker value={color} onChange={setColor} />
      </FieldFrame>
      <ButtonRow>
        {tag && (
          <ActionButton
            kind="danger"
            text="Delete"
            grow={1}
            onPress={() => finish(actions.remove(tag))}
          />
        )}
        <ActionButton text="Save" grow={3} onPress={save} />
      </ButtonRow>
    </>
  );
}
