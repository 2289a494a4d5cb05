import { foldText } from '@/utils/fold';
import { linkId, nameKeyOf } from '../tags';
import type { Definition } from './definition';
import { idOf, matching, name, text, time, typed, withDefault } from './fields';

const TAG_FIELDS = {
  name: typed('name', name),
  color: matching(/^#[0-9a-f]{6}$/i),
  kind: withDefault(text, 'tag'),
  createdAt: time,
};

/** Tags with the same target show as one. */
export const TAG: Definition<typeof TAG_FIELDS> = {
  fields: TAG_FIELDS,
  target: tag => nameKeyOf(tag.name, tag.kind),
  searchText: tag => foldText(tag.name),
};

const ENTRY_TAG_FIELDS = { entryId: idOf('entry'), tagId: idOf('tag') };

export const ENTRY_TAG: Definition<typeof ENTRY_TAG_FIELDS> = {
  fields: ENTRY_TAG_FIELDS,
  owner: 'entryId',
  isPart: true,
  target: link => link.tagId,
  fixedId: link => linkId(link.entryId, link.tagId),
};

const PLACE_TAG_FIELDS = { placeId: idOf('place'), tagId: idOf('tag') };

export const PLACE_TAG: Definition<typeof PLACE_TAG_FIELDS> = {
  fields: PLACE_TAG_FIELDS,
  owner: 'placeId',
  isPart: true,
  target: link => link.tagId,
  fixedId: link => linkId(link.placeId, link.tagId),
};
