import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import {
  ActionButton,
  type ActionButtonProps,
} from '@/components/forms/ActionButton';
import { Page } from '@/components/layout/Page';
import { Column, Row } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { Meter } from '@/components/ui/Meter';
import type { ImportFlow } from '@/hooks/import/useImport';

interface StepPageProps {
  flow: ImportFlow;
  title: string;
  action: ActionButtonProps;
  scroll?: boolean;
  children: ReactNode;
}

/** A step of the import. While its action runs, progress stands in the button's place. */
export function StepPage({ flow, action, ...page }: StepPageProps) {
  const navigation = useNavigation();
  const { progress, problem, cancel } = flow.job;
  const footer = progress ? (
    <Row gap="md">
      <Column fill gap="sm">
        <AppText kind="label" aria-live="polite">
          {progress.doing}…
        </AppText>
        <Meter label={progress.doing} fraction={progress.fraction} />
      </Column>
      <ActionButton kind="quiet" text="Cancel" onPress={cancel} />
    </Row>
  ) : (
    <Column gap="sm">
      {problem ? <Notice tone="danger" text={problem} /> : null}
      <ActionButton {...action} />
    </Column>
  );
  return (
    <Page
      {...page}
      footer={footer}
      onBack={flow.stepBack ?? navigation.goBack}
    />
  );
}
