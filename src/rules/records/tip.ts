import type { Point } from '@/types/geo';
import { foldText } from '@/utils/fold';
import { linkId } from '../tags';
import type { Definition } from './definition';
import {
  between,
  idOf,
  json,
  name,
  optional,
  text,
  time,
  typed,
  withDefault,
} from './fields';

const point = json<Point>(value => {
  const { lat, lng } = Object(value);
  return between(-90, 90).check(lat) && between(-180, 180).check(lng);
});

const texts = json<string[]>(
  value => Array.isArray(value) && value.every(text.check),
);

const TIP_FIELDS = {
  name: typed('name', name),
  link: optional(text),
  address: optional(text),
  /** As it was given, such as "Portland, ME". */
  town: optional(text),
  category: optional(text),
  notes: withDefault(typed('notes', text), ''),
  /** Roughly where to look for it. Never a pin. */
  near: optional(point),
  /** The `externalId` of each venue that was offered and is not it. */
  declined: withDefault(texts, []),
  /** The place that it became. It is set as the tip is removed. */
  placeId: optional(idOf('place')),
  createdAt: time,
};

/** A place to try that has no position yet. */
export const TIP: Definition<typeof TIP_FIELDS> = {
  fields: TIP_FIELDS,
  searchText: tip =>
    foldText(
      [tip.name, tip.address, tip.town, tip.notes].filter(Boolean).join('\n'),
    ),
};

const TIP_TAG_FIELDS = { tipId: idOf('tip'), tagId: idOf('tag') };

export const TIP_TAG: Definition<typeof TIP_TAG_FIELDS> = {
  fields: TIP_TAG_FIELDS,
  owner: 'tipId',
  isPart: true,
  target: link => link.tagId,
  fixedId: link => linkId(link.tipId, link.tagId),
};
