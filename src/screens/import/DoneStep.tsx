import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/forms/ActionButton';
import { ImportTiles } from '@/components/import/ImportTiles';
import { Column } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { GlyphCircle } from '@/components/ui/GlyphCircle';
import type { ImportFlow } from '@/hooks/import/useImport';
import { usePastImports } from '@/hooks/import/usePastImports';
import { TIPS_LIST } from '@/rules/places/listing';
import { GAP } from '@/theme';
import { StepPage } from './StepPage';

export function DoneStep({
  flow,
  importId,
}: {
  flow: ImportFlow;
  importId: string;
}) {
  const navigation = useNavigation();
  const { imports, undo } = usePastImports(flow);
  const done = imports.find(past => past.id === importId);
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
      {done && (
        <Column gap="md">
          <ImportTiles counts={done} />
          {done.waiting > 0 && (
            <ActionButton
              kind="outlined"
              icon="map-pin"
              text="See what is not on the map"
              onPress={() => navigation.navigate('City', TIPS_LIST)}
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
