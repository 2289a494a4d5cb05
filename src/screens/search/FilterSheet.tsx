import { useAtom } from 'jotai';
import { useState } from 'react';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { Segments } from '@/components/forms/Segments';
import { ChipStrip, ChipWrap, Column, Row } from '@/components/layout/Stack';
import { TagToggles } from '@/components/tags/TagToggles';
import { FilterFrame } from '@/components/search/FilterFrame';
import { Chip } from '@/components/ui/Chip';
import { usePeople } from '@/hooks/tags/usePeople';
import { useIsLocated } from '@/hooks/usePosition';
import { useTags } from '@/hooks/tags/useTags';
import { NO_FILTER } from '@/rules/search/entryFilter';
import { entryFilterAtom } from '@/store/atoms/search';
import { useIsShort } from '@/theme';
import type { Rating } from '@/types/records';
import type { EntryFilter } from '@/types/search';
import { starsLabel } from '@/rules/labels';
import { capitalised } from '@/utils/text';
import { DayField } from '../entries/DateFields';

const ORDERS = [
  { value: 'date', text: 'Date' },
  { value: 'rating', text: 'Rating' },
  { value: 'distance', text: 'Distance' },
] as const;

const MINIMUMS = [
  { value: 1, text: 'Any' },
  { value: 2, text: '2+', label: '2 stars or more' },
  { value: 3, text: '3+', label: '3 stars or more' },
  { value: 4, text: '4+', label: '4 stars or more' },
  { value: 5, text: '5', label: '5 stars' },
] as const;

export function FilterSheet({ onClose }: { onClose(): void }) {
  const [applied, apply] = useAtom(entryFilterAtom);
  const [draft, setDraft] = useState(applied);
  const located = useIsLocated();
  const tags = useTags().data;
  const people = usePeople().data?.filter(person => person.entryCount > 0);
  const change = (changes: Partial<EntryFilter>) =>
    setDraft({ ...draft, ...changes });
  const orders = ORDERS.filter(order => located || order.value !== 'distance');
  const { fromDay, toDay } = draft;
  const exact = draft.maxRating < NO_FILTER.maxRating;
  // These three are set from a search's chips, and can only be taken off here.
  const narrowings = (
    [
      ['family', applied.family?.name],
      ['cuisine', applied.cuisine?.name],
      ['city', applied.city],
    ] as const
  ).flatMap(([part, name]) => (name ? { part, name } : []));
  const Chips = useIsShort() ? ChipStrip : ChipWrap;

  return (
    tags &&
    people && (
      <FilterFrame
        orders={orders}
        order={
          orders.find(order => order.value === draft.order)?.value ?? 'date'
        }
        onOrder={order => change({ order })}
        onReset={() => setDraft(NO_FILTER)}
        onApply={() => apply(draft)}
        onClose={onClose}>
        <FieldFrame
          label="Minimum rating"
          hint={exact ? `Showing only ${starsLabel(draft.maxRating)}` : null}>
          <Segments<Rating>
            label="Minimum rating"
            options={MINIMUMS}
            value={exact ? null : draft.minRating}
            onChange={minRating =>
              change({ minRating, maxRating: NO_FILTER.maxRating })
            }
          />
        </FieldFrame>
        <Row gap="sm">
          <Column fill>
            <DayField
              label="From"
              value={fromDay}
              onClear={() => change({ fromDay: null })}
              onChange={day =>
                change({
                  fromDay: day,
                  toDay: toDay && toDay < day ? day : toDay,
                })
              }
            />
          </Column>
          <Column fill>
            <DayField
              label="To"
              value={toDay}
              onClear={() => change({ toDay: null })}
              onChange={day =>
                change({
                  toDay: day,
                  fromDay: fromDay && fromDay > day ? day : fromDay,
                })
              }
            />
          </Column>
        </Row>
        {narrowings.length > 0 && (
          <FieldFrame label="Only">
            <Chips>
              {narrowings.map(({ part, name }) => (
                <Chip
                  key={part}
                  text={capitalised(name)}
                  selected={!!draft[part]}
                  onPress={() =>
                    change({ [part]: draft[part] ? null : applied[part] })
                  }
                />
              ))}
            </Chips>
          </FieldFrame>
        )}
        {people.length > 0 && (
          <FieldFrame label="With">
            <ChipStrip>
              <TagToggles
                tags={people}
                firstFew={6}
                people
                selected={draft.tagKeys}
                onChange={tagKeys => change({ tagKeys })}
              />
            </ChipStrip>
          </FieldFrame>
        )}
        {tags.length > 0 && (
          <FieldFrame label="With all these tags">
            <Chips>
              <TagToggles
                tags={tags}
                firstFew={10}
                selected={draft.tagKeys}
                onChange={tagKeys => change({ tagKeys })}
              />
            </Chips>
          </FieldFrame>
        )}
      </FilterFrame>
    )
  );
}
