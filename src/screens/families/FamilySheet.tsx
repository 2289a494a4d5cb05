import { useState } from 'react';
import { Pending } from '@/components/feedback/Pending';
import { SearchField } from '@/components/forms/SearchField';
import { Column } from '@/components/layout/Stack';
import { Sheet } from '@/components/modals/Sheet';
import { ListRow } from '@/components/ui/ListRow';
import { useFamilyCorrection } from '@/hooks/families/useFamilyCorrection';

interface FamilySheetProps {
  entryId: string;
  onClose(): void;
}

export function FamilySheet(props: FamilySheetProps) {
  return (
    <Sheet title="Kind of dish" onClose={props.onClose}>
      <FamilyOptions {...props} />
    </Sheet>
  );
}

/** Tall enough that the sheet stays still while the options change. */
const STEADY = { minHeight: 280 };

function FamilyOptions({ entryId, onClose }: FamilySheetProps) {
  const [text, setText] = useState('');
  const { options, choose } = useFamilyCorrection(entryId, text);
  return (
    <>
      <SearchField
        label="Find a kind of dish"
        placeholder="Ramen, pizza, or one of your own"
        hint="This decides what it is ranked with. Its name stays as you typed it."
        value={text}
        onChangeText={setText}
      />
      <Column role="radiogroup" aria-label="Kind of dish" style={STEADY}>
        {options.data?.map(option => (
          <ListRow
            key={option.key}
            title={option.title}
            subtitle={option.detail}
            choice={{ role: 'radio', checked: option.current }}
            onPress={() => {
              onClose();
              void choose(option);
            }}
          />
        )) ?? <Pending query={options} />}
      </Column>
    </>
  );
}
