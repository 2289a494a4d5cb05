import { TextField } from '@/components/forms/TextField';
import { Group } from '@/components/layout/Group';
import { Column } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import type { FileStepProps } from '@/hooks/import/useImport';
import { partTitle } from '@/rules/import/wording';
import type { ImportAnswers, SurveyedPart } from '@/types/imports';
import { counted } from '@/utils/text';
import { StepPage } from './StepPage';

export function QuestionsStep({
  flow,
  file: { answers },
  parts,
}: FileStepProps & { parts: SurveyedPart[] }) {
  const questions = parts.flatMap(part =>
    part.questions.map(question => ({ ...question, part })),
  );
  const townless = parts.filter(part => part.townless);
  const rowCount = townless.reduce((sum, part) => sum + part.townless, 0);
  const answer = ({ id }: SurveyedPart, given: ImportAnswers) =>
    flow.change({
      answers: { ...answers, [id]: { ...answers[id], ...given } },
    });
  return (
    <StepPage
      flow={flow}
      title={questions.length ? 'Questions' : 'Where'}
      action={{
        text: 'Continue',
        disabled: questions.some(
          ({ part, about }) => !answers[part.id]?.[about],
        ),
        onPress: flow.proceed,
      }}>
      {questions.map(({ part, about, title, cause, options }) => (
        <Group key={`${part.id} ${about}`} title={title} gap="sm">
          <AppText kind="detail" ink="muted">
            {parts.length > 1 ? `In “${partTitle(part.name)}”: ` : ''}
            {cause} Your answer applies to the whole column.
          </AppText>
          <Column role="radiogroup" aria-label={title}>
            {options.map(({ label, value }) => (
              <ListRow
                key={value}
                title={label}
                choice={{
                  role: 'radio',
                  checked: answers[part.id]?.[about] === value,
                }}
                onPress={() => answer(part, { [about]: value })}
              />
            ))}
          </Column>
        </Group>
      ))}
      {townless.length > 0 && (
        <Group title="Which town are these in?" gap="md">
          <AppText kind="detail" ink="muted">
            {counted(rowCount, 'row gives', 'rows give')} no town or position.
            Name the town, and Spoonmark looks there and nowhere else. Leave it
            blank for a list that covers several.
          </AppText>
          {townless.map(part => (
            <TextField
              key={part.id}
              label={
                parts.length > 1 ? `Town for “${partTitle(part.name)}”` : 'Town'
              }
              icon="map-pin"
              placeholder="Such as Lisbon, or Portland, ME"
              error={flow.townErrors[part.id]}
              autoCorrect={false}
              autoCapitalize="words"
              value={answers[part.id]?.town ?? ''}
              onChangeText={town => answer(part, { town })}
            />
          ))}
        </Group>
      )}
    </StepPage>
  );
}
