import { mealPage } from '@/db/meals';
import { endOfMonth, listMonths } from '@/db/timeline';
import type { MonthCount } from '@/rules/timeline/months';
import type { Meal } from '@/types/journal';
import type { Core } from '../core';
import { alreadyRead, ofCore } from '../queries/sharedQueries';

const PAGE = 24;

interface Timeline {
  meals: Meal[];
  months: MonthCount[];
  upTo: string | null;
  hasMore: boolean;
}

/** The first pages of meals, back from a month. Each further page reads only itself. */
export async function readTimeline(
  core: Core,
  month: string | null,
  pages: number,
): Promise<Timeline> {
  const { journal } = core;
  const count = pages * PAGE;
  const earlier = alreadyRead(core, ofCore(readTimeline, month, pages - 1));
  // The last is read again, so that even an empty page listens to all the tables behind a meal.
  const kept = earlier?.meals.slice(0, -1) ?? [];
  const start = month ? await endOfMonth(journal, month) : undefined;
  const [months, page] = await Promise.all([
    listMonths(journal),
    mealPage(journal, count - kept.length, kept.at(-1) ?? start),
  ]);
  const meals = kept.concat(page);
  return {
    meals,
    months,
    upTo: start ? month : null,
    hasMore: meals.length === count,
  };
}
