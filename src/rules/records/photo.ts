import type { Definition } from './definition';
import { idOf, optional, text, whole } from './fields';

const PHOTO_FIELDS = {
  entryId: idOf('entry'),
  width: whole(1),
  height: whole(1),
  order: whole(0),
  /** Identifies the original picture, so that it is recognised if picked again. */
  fingerprint: optional(text),
};

export const PHOTO: Definition<typeof PHOTO_FIELDS> = {
  fields: PHOTO_FIELDS,
  owner: 'entryId',
  isPart: true,
};
