import { ActionButton } from '@/components/forms/ActionButton';
import { Group } from '@/components/layout/Group';
import { Later } from '@/components/layout/Later';
import { CardStrip } from '@/components/layout/CardStrip';
import { PhotoCard } from '@/components/ui/PhotoCard';
import { PhotoRow } from '@/components/ui/PhotoRow';
import { MeanStars, Stars } from '@/components/ui/Stars';
import type { PlaceHistory } from '@/hooks/places/usePlaceHistory';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { briefNote } from '@/rules/places/listing';
import type { GatheredDish, Verdict } from '@/types/places';
import { tenthsLabel } from '@/rules/labels';
import { dotted, grouped } from '@/utils/text';

interface PlaceDishesProps {
  dishes: PlaceHistory['dishes'];
  atHome: boolean;
  onOpen(entryId: string): void;
  onMore(verdict: Verdict): void;
}

const DISHES_IN_A_SCREEN = 4;

const repeats = ({ timesHad }: GatheredDish) =>
  timesHad > 1 &&
  (timesHad === 2 ? 'had twice' : `had ${grouped(timesHad)} times`);

/** What to order again, what was just fine, and what to skip. A dish opens as it was the last time. */
export function PlaceDishes({
  dishes,
  atHome,
  onOpen,
  onMore,
}: PlaceDishesProps) {
  const { thumbnail } = usePhotoUris();

  const card = (dish: GatheredDish) => (
    <PhotoCard
      key={dish.id}
      uri={thumbnail(dish.cover)}
      title={dish.dishName}
      caption={dotted(
        `★ ${dish.timesHad > 1 ? tenthsLabel(dish.mean) : dish.mean}`,
        repeats(dish),
      )}
      onPress={() => onOpen(dish.id)}
    />
  );

  const row = (dish: GatheredDish) => (
    <PhotoRow
      key={dish.id}
      uri={thumbnail(dish.cover)}
      title={dish.dishName}
      subtitle={dotted(briefNote(dish.notes), repeats(dish))}
      detail={
        dish.timesHad > 1 ? (
          <MeanStars mean={dish.mean} />
        ) : (
          <Stars rating={dish.mean} size={14} />
        )
      }
      onPress={() => onOpen(dish.id)}
    />
  );

  function section(verdict: Verdict, title: string) {
    const { count, dishes: shown } = dishes[verdict];
    const more = count > shown.length && (
      <ActionButton
        kind="text"
        text={`${grouped(count - shown.length)} more`}
        onPress={() => onMore(verdict)}
      />
    );
    const asCards =
      verdict === 'again' && count > 1 && shown.some(dish => dish.cover);
    return (
      count > 0 && (
        <Group title={title}>
          {asCards ? (
            <CardStrip>
              {shown.map(card)}
              {more}
            </CardStrip>
          ) : (
            <>
              {shown.map(row)}
              {more}
            </>
          )}
        </Group>
      )
    );
  }

  return (
    <>
      {section('again', atHome ? 'Have again' : 'Order again')}
      <Later unless={dishes.again.count < DISHES_IN_A_SCREEN}>
        {section('fine', 'Just fine')}
        {section('skip', 'Skip')}
      </Later>
    </>
  );
}
