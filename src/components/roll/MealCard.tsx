import { StyleSheet, View } from 'react-native';
import { isReady } from '@/rules/roll/meals';
import {
  dishNote,
  mealTitle,
  mealWhen,
  mealWhere,
  needsNote,
} from '@/rules/roll/wording';
import { GAP } from '@/theme';
import type { Rating } from '@/types/records';
import type { RollMeal } from '@/types/roll';
import { dotted } from '@/utils/text';
import { StarPicker } from '../forms/StarPicker';
import { useCardStyles } from '../layout/Card';
import { ChipWrap, Column, Row } from '../layout/Stack';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Glyph, type GlyphName } from '../ui/Glyph';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { PhotoBand } from './PhotoBand';

export type MealPart = 'photos' | 'dish' | 'time' | 'menu';

interface MealCardProps {
  meal: RollMeal;
  thumbnailUris: (string | null)[];
  onOpen(part: MealPart): void;
  onChoosePlace(): void;
  onRate(rating: Rating): void;
}

export function MealCard({
  meal,
  thumbnailUris,
  onOpen,
  onChoosePlace,
  onRate,
}: MealCardProps) {
  const { card } = useCardStyles();
  const needs = needsNote(meal);
  return (
    <View
      role="group"
      aria-label={dotted(mealTitle(meal), mealWhen(meal))}
      style={[card, styles.card]}>
      <PhotoBand uris={thumbnailUris} onPress={() => onOpen('photos')} />
      <View style={styles.body}>
        <ListRow
          title={meal.dishName.trim() || 'Name the dish'}
          subtitle={dishNote(meal)}
          detail={<Glyph name="edit-2" size={18} ink="muted" />}
          control={
            <IconButton
              icon="more-horizontal"
              label="Split, join or skip"
              onPress={() => onOpen('menu')}
            />
          }
          onPress={() => onOpen('dish')}
        />
        <ChipWrap>
          <Fact
            name="Place"
            icon="map-pin"
            value={mealWhere(meal)}
            prompt="Choose a place"
            onPress={onChoosePlace}
          />
          <Fact
            name="Date and time"
            icon="calendar"
            value={mealWhen(meal)}
            prompt="Set the date"
            onPress={() => onOpen('time')}
          />
        </ChipWrap>
        <Row style={styles.rating}>
          <Column fill>
            <StarPicker value={meal.rating} onChange={onRate} />
          </Column>
          {isReady(meal) && (
            <View accessible role="img" aria-label="Ready to save">
              <Glyph name="check-circle" ink="success" />
            </View>
          )}
        </Row>
        {needs && (
          <AppText aria-live="polite" kind="small" ink="warning">
            {needs}
          </AppText>
        )}
      </View>
    </View>
  );
}

interface FactProps {
  name: string;
  icon: GlyphName;
  value: string | null;
  prompt: string;
  onPress(): void;
}

function Fact({ name, value, prompt, ...chip }: FactProps) {
  return value ? (
    <Chip {...chip} text={value} label={`${name}: ${value}`} />
  ) : (
    <Chip {...chip} text={prompt} look="tinted" />
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: GAP.sm },
  body: { paddingLeft: 12, paddingRight: GAP.xs, paddingBottom: GAP.sm },
  rating: { marginLeft: -GAP.xs, paddingRight: 12 },
});
