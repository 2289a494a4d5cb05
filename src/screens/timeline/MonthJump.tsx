import { useAtom } from 'jotai';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pending } from '@/components/feedback/Pending';
import { ChipWrap } from '@/components/layout/Stack';
import { Sheet } from '@/components/modals/Sheet';
import { MonthGrid } from '@/components/timeline/MonthGrid';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { useMonths } from '@/hooks/timeline/useTimeline';
import { useShowEntries } from '@/hooks/search/useJournalSearch';
import type { MonthCount } from '@/rules/timeline/months';
import { choosingMonthAtom, timelineMonthAtom } from '@/store/atoms/timeline';
import { GAP } from '@/theme';
import { monthAndYearLabel } from '@/rules/labels';

const yearOf = (month: string) => month.slice(0, 4);

/** The latest month is the ordinary Journal, where new entries arrive. */
function useJump(months: MonthCount[]) {
  const [current, setMonth] = useAtom(timelineMonthAtom);
  const jump = (month: string | null) =>
    setMonth(month === months[0]?.month ? null : month);
  return { current, jump };
}

/** Stays above the list after a jump, and leads forward again. */
export function LaterMonths({
  months,
  shown,
}: {
  months: MonthCount[];
  shown: string;
}) {
  const { jump } = useJump(months);
  const [latest, ...between] = months.filter(({ month }) => month > shown);
  const next = between.at(-1)?.month;
  return (
    latest && (
      <View style={styles.later}>
        <ChipWrap>
          {next && (
            <Chip
              icon="chevron-up"
              text={monthAndYearLabel(next)}
              label={`Forward to ${monthAndYearLabel(next)}`}
              onPress={() => jump(next)}
            />
          )}
          <Chip
            look="tinted"
            icon="chevrons-up"
            text="Latest"
            onPress={() => jump(null)}
          />
        </ChipWrap>
      </View>
    )
  );
}

export function MonthSheet() {
  const [open, setOpen] = useAtom(choosingMonthAtom);
  return open && <MonthChooser onClose={() => setOpen(false)} />;
}

function MonthChooser({ onClose }: { onClose(): void }) {
  const query = useMonths();
  const months = query.data ?? [];
  const showEntries = useShowEntries();
  const { current, jump } = useJump(months);
  const [picked, setPicked] = useState(current && yearOf(current));
  const years = [...new Set(months.map(({ month }) => yearOf(month)))];
  const year = years.find(other => other === picked) ?? years[0];

  function choose(month: string) {
    onClose();
    showEntries();
    jump(month);
  }

  return (
    (query.data || query.failed) && (
      <Sheet title="Go to a month" onClose={onClose}>
        {query.failed && <Pending query={query} />}
        {query.data?.length === 0 && (
          <AppText ink="muted">
            Months appear here once you have logged a dish.
          </AppText>
        )}
        {year && (
          <>
            <ChipWrap>
              {years.map(other => (
                <Chip
                  key={other}
                  text={other}
                  selected={other === year}
                  onPress={() => setPicked(other)}
                />
              ))}
            </ChipWrap>
            <MonthGrid
              year={year}
              months={months}
              current={current}
              onChoose={choose}
            />
          </>
        )}
      </Sheet>
    )
  );
}

const styles = StyleSheet.create({ later: { paddingHorizontal: GAP.md } });
