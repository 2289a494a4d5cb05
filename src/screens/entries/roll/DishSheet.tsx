import { type Ref, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { ActionButton } from '@/components/forms/ActionButton';
import { TextField } from '@/components/forms/TextField';
import { ChipStrip, Column, Row } from '@/components/layout/Stack';
import { Sheet } from '@/components/modals/Sheet';
import { Chip } from '@/components/ui/Chip';
import { PhotoTile } from '@/components/ui/PhotoTile';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import {
  useDishCompletions,
  useMealActions,
} from '@/hooks/roll/useMealActions';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { optionalName } from '@/rules/forms/formFields';
import { CORNER, TOUCH_SIZE } from '@/theme';
import type { RollMeal } from '@/types/roll';

export interface MealSheetProps {
  meal: RollMeal;
  onClose(): void;
}

export function DishSheet(props: MealSheetProps) {
  const field = useRef<TextInput>(null);
  // The sheet's last step is drawn a frame later, and focusing a field off screen scrolls to it.
  const focus = () =>
    requestAnimationFrame(() => setTimeout(() => field.current?.focus(), 0));
  return (
    <Sheet title="What did you have?" onClose={props.onClose} onShown={focus}>
      <DishForm {...props} field={field} />
    </Sheet>
  );
}

/** The name is stored as it is typed, so closing the sheet loses nothing. */
function DishForm({
  meal,
  field,
  onClose,
}: MealSheetProps & { field: Ref<TextInput> }) {
  const { rename } = useMealActions(meal);
  const { thumbnail } = usePhotoUris();
  const [text, setText] = useState(meal.dishName);
  const completions = useDishCompletions(meal, text);
  const fits = optionalName.isValidSync(text);

  function type(name: string) {
    setText(name);
    return rename(name);
  }

  async function finish(name: string) {
    const stored = name === text && name === meal.dishName;
    if (stored || (await type(name))) {
      onClose();
    }
  }

  return (
    <Column gap="sm">
      <Row gap="md">
        <PhotoTile uri={thumbnail(meal.photos[0])} style={styles.photo} />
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
      </Column>
      <ActionButton text="Done" disabled={!fits} onPress={() => finish(text)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { width: 74, height: 74, borderRadius: CORNER.tile },
  // Its room is kept, so that the sheet does not jump as completions come and go.
  completions: { minHeight: TOUCH_SIZE },
});
