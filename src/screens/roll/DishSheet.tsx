import { type Ref, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { ActionButton } from '@/components/forms/ActionButton';
import { TextField } from '@/components/forms/TextField';
import { ChipStrip, Column, Row } from '@/components/layout/Stack';
import { Sheet } from '@/components/modals/Sheet';
import { GuessChips } from '@/components/roll/GuessChips';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { PhotoTile } from '@/components/ui/PhotoTile';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import {
  useDishCompletions,
  useDishActions,
} from '@/hooks/roll/useDishActions';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { usePreference } from '@/hooks/usePreferences';
import { optionalName } from '@/rules/formFields';
import { estimateLabel } from '@/rules/roll/wording';
import { CORNER, TOUCH_SIZE } from '@/theme';
import type { RollDish } from '@/types/roll';
import { useFocusOnShown } from '@/components/modals/useFocusOnShown';

export interface DishSheetProps {
  dish: RollDish;
  onClose(): void;
}

export function DishSheet(props: DishSheetProps) {
  const [field, focus] = useFocusOnShown();
  return (
    <Sheet title="What did you have?" onClose={props.onClose} onShown={focus}>
      <DishForm {...props} field={field} />
    </Sheet>
  );
}

/** The name is stored as it is typed, so closing the sheet loses nothing. */
function DishForm({
  dish,
  field,
  onClose,
}: DishSheetProps & { field: Ref<TextInput> }) {
  const { rename, acceptGuess, clearCalories } = useDishActions(dish);
  const { thumbnail } = usePhotoUris();
  const [text, setText] = useState(dish.dishName);
  const [typed, setTyped] = useState(false);
  const completions = useDishCompletions(dish, typed ? text : '');
  const guesses = typed
    ? []
    : dish.guesses.filter(guess => guess.dish !== text);
  const estimate = !usePreference('hideCalories') && estimateLabel(dish);
  const [hadEstimate] = useState(!!estimate);
  const fits = optionalName.isValidSync(text);

  function type(name: string) {
    setText(name);
    setTyped(true);
    return rename(name);
  }

  async function finish(name: string) {
    const stored = name === text && name === dish.dishName;
    if (stored || (await type(name))) {
      onClose();
    }
  }

  return (
    <Column gap="sm">
      <Row gap="md">
        <PhotoTile uri={thumbnail(dish.photos[0])} style={styles.photo} />
        <Column fill>
          <TextField
            ref={field}
            label="Dish name"
            value={text}
            error={fits ? null : `Use at most ${MAX_NAME_LENGTH} characters.`}
            selectTextOnFocus
            enterKeyHint="done"
            onChangeText={type}
            onSubmitEditing={() => fits && finish(text)}
          />
        </Column>
      </Row>
      <Column style={styles.completions}>
        <ChipStrip>
          {completions.map(name => (
            <Chip key={name} text={name} onPress={() => finish(name)} />
          ))}
        </ChipStrip>
        <GuessChips
          guesses={guesses}
          onPress={async guess => (await acceptGuess(guess)) && onClose()}
        />
      </Column>
      {hadEstimate && (
        <Row style={styles.completions}>
          <Column fill>
            <AppText kind="detail" ink="muted">
              {estimate || 'No calorie estimate'}
            </AppText>
          </Column>
          {estimate ? (
            <IconButton
              icon="x"
              look="quiet"
              label="Clear calories"
              onPress={clearCalories}
            />
          ) : null}
        </Row>
      )}
      <ActionButton text="Done" disabled={!fits} onPress={() => finish(text)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { width: 74, height: 74, borderRadius: CORNER.tile },
  // Its room is kept, so that the sheet does not jump as completions come and go.
  completions: { minHeight: TOUCH_SIZE },
});
