import { ActionButton } from '@/components/forms/ActionButton';
import { Group } from '@/components/layout/Group';
import { AppText } from '@/components/ui/AppText';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@/constants/imports';
import { useCore } from '@/hooks/useCore';
import type { ImportFlow } from '@/hooks/import/useImport';
import { usePastImports } from '@/hooks/import/usePastImports';
import { countsLabel } from '@/rules/import/wording';
import { mealTimeAt } from '@/rules/meals/mealTime';
import { mealDateLabel } from '@/rules/labels';
import { counted, dotted } from '@/utils/text';
import { StepPage } from './StepPage';

const SOURCES: ListRowProps[] = [
  {
    icon: 'star',
    title: 'Google Maps',
    subtitle:
      'In Google Takeout, export “Maps (your places)” and “Saved”. Choose the zip, or one file from it.',
  },
  {
    icon: 'bookmark',
    title: 'Beli, Mapstr, Untappd and Swarm',
    subtitle: 'The zip or file from the app’s export',
  },
  {
    icon: 'map',
    title: 'Map files',
    subtitle: 'KML, KMZ, GPX or GeoJSON, from My Maps, Organic Maps and others',
  },
  {
    icon: 'grid',
    title: 'Your own spreadsheet',
    subtitle: 'Excel, CSV, JSON or a Notion export, with any columns',
  },
];

export function ChooseStep({ flow }: { flow: ImportFlow }) {
  const { imports, undo } = usePastImports(flow);
  const { clock } = useCore().device;
  return (
    <StepPage
      flow={flow}
      title="Import"
      action={{
        text: 'Choose a file',
        icon: 'file',
        onPress: flow.chooseFile,
      }}>
      <AppText>
        Meals become entries, and the rest become places to try. You see what
        will happen before anything is added.
      </AppText>
      <ListRow
        icon="clipboard"
        title="Paste a list"
        subtitle="Places from a note or a message"
        onPress={flow.job.progress ? undefined : flow.startPasting}
      />
      {imports.length > 0 && (
        <Group title="Earlier imports">
          {imports.map(past => (
            <ListRow
              key={past.id}
              icon="file-text"
              title={past.fileName}
              subtitle={dotted(
                mealDateLabel(mealTimeAt(past.importedAt, clock.utcOffsetAt)),
                countsLabel(past),
              )}
              control={
                <ActionButton
                  kind="text"
                  text="Undo"
                  label={`Undo ${past.fileName}`}
                  disabled={!!flow.job.progress}
                  onPress={() => undo(past)}
                />
              }
            />
          ))}
        </Group>
      )}
      <Group title="What you can bring">
        {SOURCES.map(source => (
          <ListRow key={source.title} {...source} />
        ))}
      </Group>
      <AppText kind="small" ink="muted">
        Up to {MAX_IMPORT_MEGABYTES} MB and {counted(MAX_IMPORT_ROWS, 'row')}.
        The file is read on this device, and links in it are never opened.
      </AppText>
    </StepPage>
  );
}
