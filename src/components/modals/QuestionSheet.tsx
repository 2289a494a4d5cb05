import type { Question } from '@/types/feedback';
import { ActionButton } from '../forms/ActionButton';
import { ButtonRow, Column } from '../layout/Stack';
import { AppText } from '../ui/AppText';
import { Sheet } from './Sheet';

export function QuestionSheet({ title, message, answers, onAnswer }: Question) {
  const buttons = answers.map(({ value, ...button }) => (
    <ActionButton
      key={button.text}
      {...button}
      grow={1}
      onPress={() => onAnswer(value)}
    />
  ));
  return (
    <Sheet title={title} onClose={() => onAnswer(null)}>
      <AppText ink="muted">{message}</AppText>
      {buttons.length > 2 ? (
        <Column gap="sm">{buttons}</Column>
      ) : (
        <ButtonRow>{buttons}</ButtonRow>
      )}
    </Sheet>
  );
}
