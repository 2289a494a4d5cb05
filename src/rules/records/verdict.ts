import { RATINGS } from '../rating';
import type { Definition } from './definition';
import { flag, oneOf, recordId, time } from './fields';

// Its entries are not references: when one is deleted, the answer still orders those around it.
const VERDICT_FIELDS = {
  betterId: recordId,
  worseId: recordId,
  tied: flag,
  /** The stars that both had. It counts only among entries with these. */
  rating: oneOf(RATINGS),
  createdAt: time,
};

/** One answer to "Which was better?". It is never edited, so devices cannot disagree about one. */
export const VERDICT: Definition<typeof VERDICT_FIELDS> = {
  fields: VERDICT_FIELDS,
};
