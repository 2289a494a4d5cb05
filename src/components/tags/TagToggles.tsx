import { useState } from 'react';
import type { Tag } from '@/types/journal';
import { toggled } from '@/utils/collections';
import { Chip } from '../ui/Chip';

interface TagTogglesProps {
  tags: Tag[];
  /** How many show, beside the selected ones, until the user asks for more. */
  firstFew: number;
  /** People have no colours. */
  people?: boolean;
  selected: string[];
  look?: 'floating';
  onChange(keys: string[]): void;
}

export function TagToggles({
  tags,
  firstFew,
  people,
  selected,
  look,
  onChange,
}: TagTogglesProps) {
  const [limit, setLimit] = useState(firstFew);
  const shown = tags.filter(
    (tag, index) => index < limit || selected.includes(tag.key),
  );
  return (
    <>
      {shown.map(({ key, name, color }) => (
        <Chip
          key={key}
          text={name}
          {...(people ? { icon: 'user' } : { dot: color })}
          look={look}
          selected={selected.includes(key)}
          onPress={() => onChange(toggled(selected, key))}
        />
      ))}
      {shown.length < tags.length && (
        <Chip
          text={people ? 'More people' : 'More tags'}
          look={look ?? 'tinted'}
          onPress={() => setLimit(limit * 4)}
        />
      )}
    </>
  );
}
