import { BlankState } from '@/components/feedback/BlankState';
import { Pending } from '@/components/feedback/Pending';
import { ActionButton } from '@/components/forms/ActionButton';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { Segments } from '@/components/forms/Segments';
import { Page } from '@/components/layout/Page';
import { RowList } from '@/components/layout/RowList';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { Column } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { useListExport } from '@/hooks/lists/useListExport';
import { itemLines } from '@/rules/lists/listText';
import type { ListItem } from '@/types/lists';
import type { ScreenProps } from '@/types/routes';
import { counted, countedEntries } from '@/utils/text';

const FORMATS = [
  { value: 'text', text: 'Text', hint: 'For a message or a note.' },
  {
    value: 'map',
    text: 'Map file',
    hint: 'GeoJSON, for Spoonmark and other map apps.',
  },
  {
    value: 'spreadsheet',
    text: 'Spreadsheet',
    hint: 'CSV, for Excel, Numbers or Sheets.',
  },
] as const;

export function ExportListScreen({
  navigation,
  route,
}: ScreenProps<'ExportList'>) {
  const list = route.params;
  const { items, options, change, ticked, tick, droppedIds, ...exporting } =
    useListExport(list);
  const amount = (count: number) =>
    list.of === 'entries' ? countedEntries(count) : counted(count, 'place');
  const allPins = droppedIds.every(id => ticked.has(id));
  const wanted = ticked.size
    ? `Export ${amount(ticked.size)}`
    : 'Tick what to export';

  const header = (
    <Column gap="sm">
      <FieldFrame
        hint={FORMATS.find(({ value }) => value === options.format)?.hint}>
        <Segments
          label="Format"
          options={FORMATS}
          value={options.format}
          onChange={format => change({ format })}
        />
      </FieldFrame>
      <Column>
        <ListRow
          icon="edit-3"
          title="Your notes"
          subtitle="Read them below before they go"
          choice={{ role: 'checkbox', checked: options.withNotes }}
          onPress={() => change({ withNotes: !options.withNotes })}
        />
        {droppedIds.length > 0 && (
          <ListRow
            icon="map-pin"
            title="Dropped pins"
            subtitle={`${exporting.isWhole ? amount(droppedIds.length) : 'Counting'}. A pin may be someone’s home.`}
            choice={{ role: 'checkbox', checked: allPins }}
            onPress={() => tick(droppedIds, !allPins)}
          />
        )}
      </Column>
      <Column gap="xs">
        <SectionHeading title={list.title} />
        <AppText kind="small" ink="muted">
          Home, and who you ate with, are never included.
        </AppText>
      </Column>
    </Column>
  );

  function row(item: ListItem) {
    const [title = '', ...rest] = itemLines(item, options.format);
    const checked = ticked.has(item.id);
    return (
      <ListRow
        title={title}
        subtitle={rest.join('\n')}
        choice={{ role: 'checkbox', checked }}
        onPress={() => tick([item.id], !checked)}
      />
    );
  }

  return (
    <Page
      title="Export this list"
      scroll={false}
      onBack={navigation.goBack}
      footer={
        !!items?.length && (
          <ActionButton
            icon="share"
            text={exporting.isWhole ? wanted : 'Export'}
            disabled={!ticked.size}
            busy={exporting.busy || !exporting.isWhole}
            onPress={exporting.send}
          />
        )
      }>
      {!items && <Pending query={exporting.query} />}
      {items?.length === 0 && (
        <BlankState
          icon="home"
          title="Nothing to export"
          message="Home, and what you ate there, are never included."
        />
      )}
      {!!items?.length && (
        <RowList
          items={items}
          header={header}
          keyOf={item => item.id}
          row={row}
          onEndReached={exporting.loadMore}
        />
      )}
    </Page>
  );
}
