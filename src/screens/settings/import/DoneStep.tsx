import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { ActionButton } from '@/components/forms/ActionButton';
import { ImportTiles } from '@/components/import/ImportTiles';
import { Column } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { GlyphCircle } from '@/components/ui/GlyphCircle';
import type { ImportFlow } from '@/hooks/import/useImport';
import { usePastImports } from '@/hooks/import/usePastImports';
import { cutNotesWarning } from '@/rules/import/wording';
import { GAP } from '@/theme';
import type { ImportResult } from '@/types/imports';
import { counted } from '@/utils/text';
import { StepPage } from './StepPage';

export function DoneStep({
  flow,
  result,
}: {
  flow: ImportFlow;
  result: ImportResult;
}) {
  const navigation = useNavigation();
  const { imports, undo } = usePastImports(flow);
  const done = imports.find(past => past.id === result.importId);
  return (
    <StepPage
      flow={flow}
      title="Import"
      action={{ text: 'Done', onPress: navigation.goBack }}>
      <Column gap="sm" style={styles.headline}>
        <GlyphCircle name="check" tone="success" size={80} />
        <AppText role="heading" aria-level={2} kind="title" centred>
          Imported
        </AppText>
        <AppText kind="detail" ink="muted" centred>
          {done?.fileName}
        </AppText>
      </Column>
      {result.cutNotes.length > 0 && (
        <Notice tone="warning" text={cutNotesWarning(result.cutNotes)} />
      )}
      {done && (
        <Column gap="md">
          <ImportTiles counts={done} />
          {done.waiting > 0 && (
            <ActionButton
              kind="outlined"
              icon="map-pin"
              text={`Pin ${counted(done.waiting, 'place')}`}
              onPress={() => navigation.navigate('NeedsPin')}
            />
          )}
          <ActionButton kind="text" text="Undo" onPress={() => undo(done)} />
        </Column>
      )}
    </StepPage>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', paddingTop: GAP.xl },
});
