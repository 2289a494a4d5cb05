import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/forms/ActionButton';
import { Card } from '@/components/layout/Card';
import { Group } from '@/components/layout/Group';
import { Row } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { Stars } from '@/components/ui/Stars';
import { Tappable } from '@/components/ui/Tappable';
import { useToday } from '@/hooks/useToday';
import { mealTotal } from '@/rules/meals/wording';
import { GAP, TOUCH_SIZE } from '@/theme';
import type { Visit } from '@/types/places';
import { recentDayLabel } from '@/rules/labels';

interface PlaceVisitsProps {
  visits: Visit[];
  count: number;
  onOpen(entryId: string): void;
  onMore(): void;
}

export function PlaceVisits({
  visits,
  count,
  onOpen,
  onMore,
}: PlaceVisitsProps) {
  const today = useToday();
  return (
    <Group title="Visits" gap="sm">
      {visits.map(visit => {
        const total = mealTotal(visit);
        return (
          <Card key={visit.day} style={styles.visit}>
            <Row gap="xs">
              <AppText
                role="heading"
                aria-level={3}
                kind="strong"
                style={styles.words}>
                {recentDayLabel(visit.day, today)}
              </AppText>
              {total && <AppText kind="strong">{total.text}</AppText>}
              {total?.note && (
                <AppText kind="small" ink="muted">
                  {total.note}
                </AppText>
              )}
            </Row>
            {visit.dishes.map(({ id, dishName, rating }) => (
              <Tappable key={id} onPress={() => onOpen(id)} style={styles.dish}>
                <AppText kind="detail" numberOfLines={2} style={styles.words}>
                  {dishName}
                </AppText>
                <Stars rating={rating} size={14} />
              </Tappable>
            ))}
          </Card>
        );
      })}
      {count > visits.length && (
        <ActionButton kind="text" text="Earlier visits" onPress={onMore} />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  visit: { gap: 0, paddingTop: 12, paddingBottom: GAP.xs },
  dish: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
  },
  words: { flex: 1 },
});
