import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ChipField } from '@/components/forms/ChipField';
import { SearchField } from '@/components/forms/SearchField';
import { Column } from '@/components/layout/Stack';
import { Sheet } from '@/components/modals/Sheet';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Tappable } from '@/components/ui/Tappable';
import { useCurrency } from '@/hooks/editor/useEditorHints';
import { findCurrencies } from '@/rules/currencies';
import { TOUCH_SIZE } from '@/theme';
import type { EntryForm } from '@/types/drafts';

const SHOWN_CURRENCIES = 6;

export function PriceField() {
  const { setValue } = useFormContext<EntryForm>();
  const currency = useCurrency();
  const [choosing, setChoosing] = useState(false);

  function choose(code: string) {
    setValue('currency', code);
    setChoosing(false);
  }

  return (
    <>
      <ChipField
        name="price"
        label="Price"
        icon="credit-card"
        inputMode="decimal"
        enterKeyHint="done"
        end={
          <Tappable
            aria-label={`Currency: ${currency ?? 'none'}`}
            onPress={() => setChoosing(true)}
            style={styles.currency}>
            <AppText kind="label" ink="accent">
              {currency ?? 'Currency'}
            </AppText>
          </Tappable>
        }
      />
      {choosing && (
        <Sheet title="Currency" onClose={() => setChoosing(false)}>
          <CurrencyChoices current={currency} onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}

function CurrencyChoices({
  current,
  onChoose,
}: {
  current: string | null;
  onChoose(code: string): void;
}) {
  const [text, setText] = useState('');
  const found = findCurrencies(text, current).slice(0, SHOWN_CURRENCIES);
  return (
    <>
      <SearchField
        label="Search currencies"
        placeholder="Name, country or code"
        value={text}
        onChangeText={setText}
      />
      <Column>
        {found.map(({ code, name }) => (
          <ListRow
            key={code}
            title={code}
            subtitle={name}
            choice={{ role: 'radio', checked: code === current }}
            onPress={() => onChoose(code)}
          />
        ))}
        {!found.length && <AppText ink="muted">No matches</AppText>}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  currency: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingRight: 12,
  },
});
