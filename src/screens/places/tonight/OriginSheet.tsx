import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SearchField } from '@/components/forms/SearchField';
import { Column } from '@/components/layout/Stack';
import { Sheet } from '@/components/modals/Sheet';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { useCitySearch } from '@/hooks/places/useCitySearch';
import type { TonightOrigin } from '@/types/places';

interface OriginSheetProps {
  located: boolean;
  /** Nothing stands for wherever the user is. */
  onChoose(origin?: TonightOrigin): void;
  onClose(): void;
}

const MAX_CITIES = 6;

function Origins({ located, onChoose }: OriginSheetProps) {
  const [text, setText] = useState('');
  const { cities, searching } = useCitySearch(text);
  return (
    <>
      <SearchField
        label="City"
        placeholder="Any city"
        value={text}
        onChangeText={setText}
      />
      <Column style={styles.choices}>
        {located && !text && (
          <ListRow
            icon="navigation"
            title="Near me"
            detail={null}
            onPress={onChoose}
          />
        )}
        {cities.slice(0, MAX_CITIES).map(({ name, about, lat, lng }) => (
          <ListRow
            key={`${name} ${lat} ${lng}`}
            icon="map"
            title={name}
            subtitle={about}
            detail={null}
            onPress={() => onChoose({ kind: 'city', name, lat, lng })}
          />
        ))}
        {text !== '' && !searching && !cities.length && (
          <AppText ink="muted">No city by that name. Type it in full.</AppText>
        )}
      </Column>
    </>
  );
}

export function OriginSheet(props: OriginSheetProps) {
  return (
    <Sheet title="Where tonight?" onClose={props.onClose}>
      <Origins {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ choices: { minHeight: 168 } });
