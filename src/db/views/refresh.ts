import type { Sql } from '../sql';
import { ENTRIES } from './entries';
import { ENTRY_TEXTS } from './entryTexts';
import { FAMILIES } from './families';
import { FIGURES } from './figures';
import { PLACE_SUMMARIES } from './placeSummaries';
import { PLACES } from './places';
import { REDIRECTS } from './redirects';
import type { StaleSet, View } from './stale';
import { TAGS } from './tags';
import { TIPS } from './tips';
import { VERDICTS } from './verdicts';
import { VOCABULARY } from './vocabulary';

/** Raise it when a rule that the views follow changes. A change of their schema is noticed without it. */
export const VIEWS_REVISION = 1;

/**
 * What screens read: only what is visible, with merges and tag clashes resolved.
 * Each may read those before it.
 */
export const VIEWS: readonly View[] = [
  TAGS,
  REDIRECTS,
  PLACES,
  ENTRIES,
  ENTRY_TEXTS,
  PLACE_SUMMARIES,
  TIPS,
  FIGURES,
  FAMILIES,
  VERDICTS,
  VOCABULARY,
];

export async function refreshViews(db: Sql, stale: StaleSet, now: number) {
  for (const view of VIEWS) {
    await view.refresh(db, stale, now);
  }
}
