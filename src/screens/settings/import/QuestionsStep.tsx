import { useState } from 'react';
import { Group } from '@/components/layout/Group';
import { Column } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import type { ImportFlow, OpenFile } from '@/hooks/import/useImport';
import { StepPage } from './StepPage';

export function QuestionsStep({
  flow,
  file,
}: {
  flow: ImportFlow;
  file: OpenFile;
}) {
  const [answers, setAnswers] = useState(file.answers);
  return (
    <StepPage
      flow={flow}
      title={file.questions.length > 1 ? 'Questions' : 'Question'}
      action={{
        text: 'Continue',
        disabled: file.questions.some(({ about }) => !answers[about]),
        onPress: () => flow.answer(file, answers),
      }}>
      {file.questions.map(({ about, title, cause, options }) => (
        <Group key={about} title={title} gap="sm">
          <AppText kind="detail" ink="muted">
            {cause} Your answer applies to the whole column.
          </AppText>
          <Column role="radiogroup" aria-label={title}>
            {options.map(({ label, value }) => (
              <ListRow
                key={value}
                title={label}
                choice={{ role: 'radio', checked: answers[about] === value }}
                onPress={() => setAnswers({ ...answers, [about]: value })}
              />
            ))}
          </Column>
        </Group>
      ))}
    </StepPage>
  );
}
