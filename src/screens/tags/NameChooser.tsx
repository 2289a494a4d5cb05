import type { ComponentProps } from 'react';
import { TextField } from '@/components/forms/TextField';
import { ChipWrap } from '@/components/layout/Stack';
import { NameChips } from '@/components/tags/NameChips';
import { ADDS_ON_ENTER } from '@/hooks/tags/useTagsField';
import {
  type NameChoice,
  type nameOffers,
  withToggled,
  withTyped,
} from '@/rules/editor/nameOffers';

interface NameChooserProps extends Omit<
  ComponentProps<typeof TextField>,
  'value' | 'onChange' | 'onChangeText'
> {
  choice: NameChoice;
  /** A typed name takes its spelling from these. */
  known: { name: string }[];
  offers: ReturnType<typeof nameOffers>;
  onChange(choice: NameChoice): void;
}

/** A field for a new tag or person, over chips for those on offer. */
export function NameChooser({
  choice,
  known,
  offers,
  onChange,
  ...field
}: NameChooserProps) {
  return (
    <>
      <TextField
        hideLabel
        placeholder={field.label}
        {...field}
        {...ADDS_ON_ENTER}
        value={choice.text}
        onChangeText={text => onChange({ ...choice, text })}
        onSubmitEditing={() =>
          field.error ?? onChange(withTyped(choice, known))
        }
      />
      <ChipWrap>
        <NameChips
          names={[...offers.atHand, ...offers.suggested]}
          onToggle={name => onChange(withToggled(choice, name))}
        />
      </ChipWrap>
    </>
  );
}
