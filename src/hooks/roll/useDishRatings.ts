import { useState } from 'react';
import { rateDishes } from '@/services/roll/editDishes';
import type { Rating } from '@/types/records';
import type { RollDish } from '@/types/roll';
import { starsLabel } from '@/rules/labels';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { NOT_KEPT } from './useDishActions';

type Rated = Pick<RollDish, 'id' | 'rating'>;

/** Stars fill at the tap, because the write may be waiting behind photos. */
export function useDishRatings(stored: RollDish[]) {
  const core = useCore();
  const { attempt, toast } = useFeedback();
  const [tapped, setTapped] = useState(new Map<string, Rating | null>());
  const ratingOf = ({ id, rating }: Rated) =>
    tapped.has(id) ? (tapped.get(id) ?? null) : rating;
  if (tapped.size && stored.every(dish => ratingOf(dish) === dish.rating)) {
    setTapped(new Map());
  }

  async function apply(rated: Rated[]) {
    const ratings = new Map(rated.map(dish => [dish.id, dish.rating]));
    setTapped(others => new Map([...others, ...ratings]));
    const kept = await attempt(NOT_KEPT, () => rateDishes(core, ratings));
    if (!kept) {
      setTapped(new Map());
    }
    return kept;
  }

  async function rate(dishes: RollDish[], rating: Rating) {
    const levelled = new Set(dishes.map(dish => dish.rating)).size > 1;
    if ((await apply(dishes.map(({ id }) => ({ id, rating })))) && levelled) {
      toast({
        text: `All ${dishes.length} now have ${starsLabel(rating)}`,
        action: { text: 'Undo', onPress: () => apply(dishes) },
      });
    }
  }

  const dishes = tapped.size
    ? stored.map(dish => ({ ...dish, rating: ratingOf(dish) }))
    : stored;
  return { dishes, rate };
}
