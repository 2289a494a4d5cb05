import { useFormState } from 'react-hook-form';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { ChipField } from '@/components/forms/ChipField';
import { ChipWrap } from '@/components/layout/Stack';
import { NameChips } from '@/components/tags/NameChips';
import { useTagsField } from '@/hooks/tags/useTagsField';
import type { EntryForm, Table } from '@/types/drafts';
import { CompanyChip } from './CompanyChip';
import { PriceField } from './PriceField';

const SUGGESTED_TAGS = 3;

/** Price, company and tags, as one run of chips. */
export function DetailChips({ table }: { table: Table | null }) {
  const { errors } = useFormState<EntryForm>({ name: ['price', 'tagText'] });
  const tags = useTagsField(table?.tagNames);
  return (
    <FieldFrame error={errors.price?.message ?? errors.tagText?.message}>
      <ChipWrap>
        <PriceField />
        <CompanyChip table={table} />
        <NameChips names={tags.atHand} onToggle={tags.toggle} />
        <ChipField
          name="tagText"
          label="Add a tag"
          icon="plus"
          autoCapitalize="none"
          {...tags.input}
        />
        <NameChips
          names={tags.suggested.slice(0, SUGGESTED_TAGS)}
          onToggle={tags.toggle}
        />
      </ChipWrap>
    </FieldFrame>
  );
}
