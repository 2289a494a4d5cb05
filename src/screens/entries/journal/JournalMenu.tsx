import { useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { useState } from 'react';
import { MenuSheet } from '@/components/modals/MenuSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useShowEntries } from '@/hooks/search/useJournalSearch';
import { useYearToLookBackOn } from '@/hooks/insights/useInsights';
import { useGo } from '@/hooks/useGo';
import { choosingMonthAtom } from '@/store/atoms/timeline';
import { useExportEntries } from '@/hooks/lists/useExportEntries';
import { useSelectResults } from '@/hooks/selection/useSelectResults';
import { ADD_FROM_PHOTOS } from '../../roll/menuRow';

export function JournalMenu({ onSelect }: { onSelect(): void }) {
  const navigation = useNavigation();
  const exportResults = useSelectResults({ select: useExportEntries() });
  const showEntries = useShowEntries();
  const setChoosingMonth = useSetAtom(choosingMonthAtom);
  const year = useYearToLookBackOn();
  const go = useGo();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="menu"
        label="Journal menu"
        onPress={() => setOpen(true)}
      />
      {open && (
        <MenuSheet
          title="Your journal"
          onClose={() => setOpen(false)}
          items={[
            {
              icon: 'calendar',
              title: 'Go to a month',
              subtitle: 'Of any year',
              onPress() {
                showEntries();
                setChoosingMonth(true);
              },
            },
            year !== null && {
              icon: 'award',
              title: `Your ${year} in food`,
              subtitle: 'The best of the year, on one page',
              onPress: () => go('Year', { year }),
            },
            {
              icon: 'check-circle',
              title: 'Select entries',
              subtitle: 'Tag, move, redate or delete several at once',
              onPress: onSelect,
            },
            {
              icon: 'share',
              title: 'Export this list',
              subtitle: 'As text, a map file or a spreadsheet',
              onPress: exportResults,
            },
            {
              ...ADD_FROM_PHOTOS,
              onPress: () => navigation.navigate('RollReview'),
            },
            {
              icon: 'users',
              title: 'People',
              subtitle: 'Those you have eaten with',
              onPress: () => navigation.navigate('People'),
            },
          ]}
        />
      )}
    </>
  );
}
