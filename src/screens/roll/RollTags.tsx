import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { type AnyObjectSchema, object } from 'yup';
import { ActionButton } from '@/components/forms/ActionButton';
import { Sheet } from '@/components/modals/Sheet';
import { Chip } from '@/components/ui/Chip';
import { useTagRoll } from '@/hooks/roll/useRoll';
import {
  finishNotesAndTags,
  NOTES_AND_TAGS,
  type NotesAndTags,
} from '@/rules/formFields';
import { TagsField } from '../tags/NotesAndTagsFields';

const SCHEMA: AnyObjectSchema = object(NOTES_AND_TAGS);

/** The tags that every entry of the roll will get. */
export function RollTags({ tagNames }: { tagNames: string[] }) {
  const [open, setOpen] = useState(false);
  const tagged = tagNames.length > 0;
  return (
    <>
      <Chip
        icon="tag"
        look={tagged ? 'tinted' : 'plain'}
        text={tagged ? tagNames.join(', ') : 'Tag them all'}
        label={tagged ? `Tags for all: ${tagNames.join(', ')}` : undefined}
        onPress={() => setOpen(true)}
      />
      {open && <TagSheet tagNames={tagNames} onClose={() => setOpen(false)} />}
    </>
  );
}

function TagSheet(props: { tagNames: string[]; onClose(): void }) {
  const tagRoll = useTagRoll();
  const form = useForm<NotesAndTags>({
    defaultValues: { notes: '', tagText: '', tagNames: props.tagNames },
    resolver: yupResolver(SCHEMA),
  });

  function keep(names: string[]) {
    props.onClose();
    return tagRoll(names);
  }
  const keepAll = (values: NotesAndTags) =>
    keep(finishNotesAndTags(values).tagNames);

  return (
    <Sheet
      title="Tag them all"
      onClose={form.handleSubmit(keepAll, () =>
        keep(form.getValues('tagNames')),
      )}>
      <FormProvider {...form}>
        <TagsField />
      </FormProvider>
      <ActionButton text="Done" onPress={form.handleSubmit(keepAll)} />
    </Sheet>
  );
}
