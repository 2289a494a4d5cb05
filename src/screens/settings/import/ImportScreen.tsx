import { usePreventRemove } from '@react-navigation/native';
import { useImport } from '@/hooks/import/useImport';
import { ChooseStep } from './ChooseStep';
import { ColumnsStep } from './ColumnsStep';
import { DoneStep } from './DoneStep';
import { QuestionsStep } from './QuestionsStep';
import { ReviewStep } from './ReviewStep';

export function ImportScreen() {
  const flow = useImport();
  const { step, job, stepBack } = flow;
  usePreventRemove(!!(stepBack ?? job.progress), stepBack ?? job.cancel);
  switch (step.at) {
    case 'choose':
      return <ChooseStep flow={flow} />;
    case 'columns':
      return <ColumnsStep flow={flow} {...step} />;
    case 'questions':
      return <QuestionsStep flow={flow} {...step} />;
    case 'review':
      return <ReviewStep flow={flow} {...step} />;
    case 'done':
      return <DoneStep flow={flow} {...step} />;
  }
}
