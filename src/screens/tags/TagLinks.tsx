import { ChipWrap } from '@/components/layout/Stack';
import { Chip } from '@/components/ui/Chip';
import { useShowEntries } from '@/hooks/search/useJournalSearch';
import type { Tag } from '@/types/journal';

/** Chips that each lead to a tag's entries. */
export function TagLinks({ tags }: { tags: Tag[] }) {
  const showEntries = useShowEntries();
  return (
    tags.length > 0 && (
      <ChipWrap>
        {tags.map(({ key, name, color }) => (
          <Chip
            key={key}
            text={name}
            dot={color}
            onPress={() => showEntries({ tagKeys: [key] })}
          />
        ))}
      </ChipWrap>
    )
  );
}
