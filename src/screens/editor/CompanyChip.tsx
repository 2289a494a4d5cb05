import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { ActionButton } from '@/components/forms/ActionButton';
import { Sheet } from '@/components/modals/Sheet';
import { Chip } from '@/components/ui/Chip';
import { useFormValue } from '@/hooks/editor/useEditorHints';
import { useOpenForm } from '@/hooks/editor/useOpenForm';
import { usePeople } from '@/hooks/tags/usePeople';
import { companyOf } from '@/rules/editor/entryForm';
import { typedTagsProblem } from '@/rules/formFields';
import { nameOffers, withTyped } from '@/rules/editor/nameOffers';
import { companyLabel } from '@/rules/meals/wording';
import type { Table } from '@/types/drafts';
import { NameChooser } from '../tags/NameChooser';

const OFFERED_PEOPLE = 16;

export function CompanyChip({ table }: { table: Table | null }) {
  const form = useOpenForm();
  const [open, setOpen] = useState(false);
  const chooser = useRef<Chooser>(null);
  const company = companyOf(
    {
      companions: useFormValue('companions'),
      keepsCompany: useFormValue('keepsCompany'),
    },
    table,
  );

  return (
    <>
      <Chip
        icon="users"
        text={companyLabel(company) || 'With'}
        label={`With: ${companyLabel(company) || 'nobody yet'}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title="Who were you with?"
          onShown={() => chooser.current?.shown()}
          onClose={() => chooser.current?.finish()}>
          <CompanyChooser
            ref={chooser}
            company={company}
            onDone={companions => {
              if (companions.join('\n') !== company.join('\n')) {
                form.change({ companions, keepsCompany: false });
              }
              setOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

interface Chooser {
  shown(): void;
  /** However the sheet is closed, a name that was typed is kept. */
  finish(): void;
}

interface CompanyChooserProps {
  ref: Ref<Chooser>;
  company: string[];
  onDone(names: string[]): void;
}

function CompanyChooser({ ref, company, onDone }: CompanyChooserProps) {
  const known = (usePeople().data ?? []).map(({ name }) => ({ name }));
  const input = useRef<TextInput>(null);
  const [choice, setChoice] = useState({ names: company, text: '' });
  const problem = typedTagsProblem(choice.text, 'person');

  const finish = () => problem ?? onDone(withTyped(choice, known).names);
  useImperativeHandle(ref, () => ({
    finish,
    shown: () => known.length === 0 && input.current?.focus(),
  }));

  return (
    <>
      <NameChooser
        ref={input}
        label="Add a name"
        icon="user-plus"
        hint="Only names that you type. Your contacts are never read."
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        error={problem}
        choice={choice}
        known={known}
        offers={nameOffers(choice, known, OFFERED_PEOPLE)}
        onChange={setChoice}
      />
      <ActionButton text="Done" onPress={finish} />
    </>
  );
}
