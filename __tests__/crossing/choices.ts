import { listTags } from '@/db/tags';
import { north, PARIS, PORTO, venue } from '../places/support';

// Few of each, so that features and devices keep meeting on the same things.
export const VENUES = [
  venue('Tasca'),
  venue('Ramiro', north(900)),
  venue('Gazela', PORTO),
  venue('Baratin', PARIS),
];
export const DISHES = ['Ramen', 'Tonkotsu ramen', 'Bifana', 'Pizza'];
export const TAGS = ['spicy', 'Spicy', 'cheap', 'late'];
export const TIPS = ['Lost', 'Hidden'];

export const rowsOf = table => core =>
  core.journal.column(`SELECT id FROM ${table} ORDER BY id`);
export const tags = core => listTags(core.journal);

export const someOf = (random, items) => items.filter(() => random.chance(0.4));
export const each = (ids, fact) => ids.map(id => `${id} ${fact}`);

/** An action on one of the things that `list` finds, if there is any. */
export const onOne = (list, plan) => async step => {
  const all = await list(step.core);
  return all.length ? plan(step.random.pick(all), step) : null;
};

export const onSome = (list, plan) =>
  onOne(list, async (one, step) =>
    plan(
      [...new Set([one, ...someOf(step.random, await list(step.core))])],
      step,
    ),
  );
