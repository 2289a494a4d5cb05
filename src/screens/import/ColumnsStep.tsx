import { useMemo, useState } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { SelectField } from '@/components/forms/SelectField';
import { Column } from '@/components/layout/Stack';
import { MenuSheet } from '@/components/modals/MenuSheet';
import { AppText } from '@/components/ui/AppText';
import { fieldsOf, type FileStepProps } from '@/hooks/import/useImport';
import { shortened } from '@/rules/import/cellText';
import { columnsProblem, withField } from '@/rules/import/columns';
import { FIELD_LABELS, partTitle } from '@/rules/import/wording';
import type { ImportField, Spreadsheet } from '@/types/imports';
import { dotted, singleLine } from '@/utils/text';
import { StepPage } from './StepPage';

const CHOICES = [null, ...(Object.keys(FIELD_LABELS) as ImportField[])];
const EXAMPLES = { count: 3, length: 90 };

const labelOf = (field?: ImportField | null) =>
  field ? FIELD_LABELS[field] : 'Leave out';

const filledColumns = (alike: Spreadsheet[]) =>
  (alike[0]?.headers ?? [])
    .map((header, index) => {
      const samples = alike.flatMap(sheet => sheet.samples[index] ?? []);
      const cells = [...new Set(samples)].slice(0, EXAMPLES.count);
      const examples = shortened(singleLine(dotted(...cells)), EXAMPLES.length);
      return { index, title: header || `Column ${index + 1}`, examples };
    })
    .filter(column => column.examples);

/** `alike` are sheets with the same headings. */
export function ColumnsStep({
  flow,
  file,
  alike,
}: FileStepProps & { alike: Spreadsheet[] }) {
  const columns = useMemo(() => filledColumns(alike), [alike]);
  const [open, setOpen] = useState<(typeof columns)[number] | null>(null);
  const fields = alike[0] ? fieldsOf(file, alike[0]) : [];
  const problem = columnsProblem(fields);
  const names = alike.map(sheet => `“${partTitle(sheet.name)}”`).join(', ');
  const isOneOfMany = file.source.sheets.length + file.source.parts.length > 1;

  function setField(column: number, field: ImportField | null) {
    const next = new Map(file.fields);
    alike.forEach(sheet => next.set(sheet, withField(fields, column, field)));
    flow.change({ fields: next });
  }

  return (
    <StepPage
      flow={flow}
      title="Columns"
      action={{ text: 'Continue', disabled: !!problem, onPress: flow.proceed }}>
      <AppText>
        Check what each column of {isOneOfMany ? names : 'your file'} holds.
      </AppText>
      {problem ? <Notice tone="danger" text={problem} /> : null}
      <Column gap="md">
        {columns.map(column => (
          <SelectField
            key={column.index}
            label={column.title}
            value={fields[column.index] ? labelOf(fields[column.index]) : null}
            placeholder={labelOf(null)}
            hint={column.examples}
            onPress={() => setOpen(column)}
          />
        ))}
      </Column>
      {open && (
        <MenuSheet
          title={open.title}
          items={CHOICES.map(field => ({
            title: labelOf(field),
            choice: { role: 'radio', checked: fields[open.index] === field },
            onPress: () => setField(open.index, field),
          }))}
          onClose={() => setOpen(null)}
        />
      )}
    </StepPage>
  );
}
