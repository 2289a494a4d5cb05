import { ENTRY_ACTIONS } from './entries';
import { JOURNAL_ACTIONS } from './journal';
import { PLACE_ACTIONS } from './places';

/**
 * What people do, each with its weight. An action makes its choices and returns a deed, or null:
 *
 * - `run` does it, and may return an `undo`.
 * - `gives` are patterns of the facts that the app thereby acknowledges.
 * - `takes` are those that may go. Nothing else may.
 * - `voids` go for good, also where another device has yet to hear.
 * - `yields` is for the app's own doing, which may take nothing that was acknowledged.
 */
export const ACTIONS = {
  ...ENTRY_ACTIONS,
  ...PLACE_ACTIONS,
  ...JOURNAL_ACTIONS,
};
