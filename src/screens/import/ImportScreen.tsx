import { usePreventRemove } from '@react-navigation/native';
import { useImport } from '@/hooks/import/useImport';
import { useFeedback } from '@/hooks/useFeedback';
import type { ScreenProps } from '@/types/routes';
import { ChooseStep } from './ChooseStep';
import { ColumnsStep } from './ColumnsStep';
import { DoneStep } from './DoneStep';
import { PasteStep } from './PasteStep';
import { QuestionsStep } from './QuestionsStep';
import { ReviewStep } from './ReviewStep';
import { SheetsStep } from './SheetsStep';
import { StarsStep } from './StarsStep';

const DISCARD = {
  title: 'Discard this list?',
  message: 'Nothing in it has been saved.',
  verb: 'Discard',
  danger: true,
};

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>) {
  const flow = useImport(route.params?.paste ? 'paste' : 'choose');
  const { step, file, job, stepBack } = flow;
  const { confirm } = useFeedback();
  const hasText = step.at !== 'done' && /\S/.test(flow.text);
  usePreventRemove(!!(stepBack ?? job.progress) || hasText, ({ data }) => {
    if (stepBack || job.progress) {
      (stepBack ?? job.cancel)();
    } else {
      void confirm(DISCARD).then(
        agreed => agreed && navigation.dispatch(data.action),
      );
    }
  });
  switch (step.at) {
    case 'choose':
      return <ChooseStep flow={flow} />;
    case 'paste':
      return <PasteStep flow={flow} />;
    case 'sheets':
      return file && <SheetsStep flow={flow} file={file} />;
    case 'columns':
      return (
        file && (
          <ColumnsStep
            key={step.index}
            flow={flow}
            file={file}
            alike={step.alike}
          />
        )
      );
    case 'questions':
      return (
        file && <QuestionsStep flow={flow} file={file} parts={step.parts} />
      );
    case 'stars':
      return file && <StarsStep flow={flow} file={file} plan={step.plan} />;
    case 'review':
      return file && <ReviewStep flow={flow} file={file} plan={step.plan} />;
    case 'done':
      return <DoneStep flow={flow} importId={step.importId} />;
  }
}
