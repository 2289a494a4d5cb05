import { StyleSheet } from 'react-native';
import { GAP } from '@/theme';
import type { PastDish } from '@/types/journal';
import { mealDateLabel } from '@/rules/labels';
import { Card } from '../layout/Card';
import { Row } from '../layout/Stack';
import { AppText } from '../ui/AppText';
import { Stars } from '../ui/Stars';

/** A reminder of what was eaten at a place, latest first. */
export function PastDishes({ dishes }: { dishes: PastDish[] }) {
  return (
    <Card grey style={styles.card}>
      <AppText kind="small" ink="muted">
        What you have had here · latest {dishes[0] && mealDateLabel(dishes[0])}
      </AppText>
      {dishes.map(({ dishName, rating }) => (
        <Row key={dishName} gap="sm">
          <AppText kind="label" numberOfLines={1} style={styles.name}>
            {dishName}
          </AppText>
          <Stars rating={rating} size={14} />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP.xs, marginTop: GAP.xs, padding: 12 },
  name: { flex: 1 },
});
