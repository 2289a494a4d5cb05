import { useMemo } from 'react';
import { Group } from '@/components/layout/Group';
import { Column } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import type { FileStepProps } from '@/hooks/import/useImport';
import { unratedMeals } from '@/rules/import/review';
import { rowTitle } from '@/rules/import/wording';
import { RATINGS } from '@/rules/rating';
import type { PlannedRow, StarsAnswer } from '@/types/imports';
import { starsLabel } from '@/rules/labels';
import { counted } from '@/utils/text';
import { StepPage } from './StepPage';

type Option = ListRowProps & { answer: StarsAnswer };

const QUESTION = 'How many stars for the unrated visits?';
const BY_RANK: Option = {
  answer: 'by-rank',
  title: 'By their rank',
  subtitle: '5 stars for the top third, 4 for the middle and 3 for the rest',
};
const OPTIONS: Option[] = [
  ...[...RATINGS]
    .reverse()
    .map(answer => ({ answer, title: starsLabel(answer) })),
  {
    answer: 'want-to-try',
    title: 'I haven’t been',
    subtitle: 'Save them as places to try',
  },
  { answer: 'leave-out', title: 'Leave them out' },
];

export function StarsStep({
  flow,
  file: { choices },
  plan,
}: FileStepProps & { plan: PlannedRow[] }) {
  const meals = useMemo(() => unratedMeals(plan).map(({ row }) => row), [plan]);
  const isRanked = meals.some(row => row.standing !== null);
  const example = meals[0] && rowTitle(meals[0]);
  return (
    <StepPage
      flow={flow}
      title="Stars"
      action={{
        text: 'Continue',
        disabled: !choices.stars,
        onPress: flow.proceed,
      }}>
      <Group title={QUESTION} gap="sm">
        <AppText kind="detail" ink="muted">
          {meals.length > 1
            ? `${counted(meals.length, 'row')}, such as ${example}, show that you have been there but have no rating.`
            : `The row for ${example} shows that you have been there but has no rating.`}{' '}
          Every entry needs one, and you can change it later.
        </AppText>
        <Column role="radiogroup" aria-label={QUESTION}>
          {(isRanked ? [BY_RANK, ...OPTIONS] : OPTIONS).map(
            ({ answer, ...option }) => (
              <ListRow
                key={answer}
                {...option}
                choice={{ role: 'radio', checked: choices.stars === answer }}
                onPress={() => flow.choose({ stars: answer })}
              />
            ),
          )}
        </Column>
      </Group>
    </StepPage>
  );
}
