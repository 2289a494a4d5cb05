import { useMemo, useState } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { Column } from '@/components/layout/Stack';
import { MenuSheet } from '@/components/modals/MenuSheet';
import { AppText } from '@/components/ui/AppText';
import type { ImportFlow, OpenFile } from '@/hooks/import/useImport';
import { shortened } from '@/rules/import/cellText';
import { columnsProblem, sampleOf, withField } from '@/rules/import/columns';
import { FIELD_LABELS } from '@/rules/import/wording';
import type { ImportField, Spreadsheet } from '@/types/imports';
import { dotted, singleLine } from '@/utils/text';
import { StepPage } from './StepPage';

interface ColumnsStepProps {
  flow: ImportFlow;
  file: OpenFile;
  sheet: Spreadsheet;
  townError?: string;
}

const CHOICES = [null, ...(Object.keys(FIELD_LABELS) as ImportField[])];
const EXAMPLES = { count: 3, length: 90 };

const labelOf = (field?: ImportField | null) =>
  field ? FIELD_LABELS[field] : 'Leave out';

const filledColumns = ({ headers, rows }: Spreadsheet) =>
  headers
    .map((header, index) => {
      const cells = [...new Set(sampleOf(rows, index))].slice(
        0,
        EXAMPLES.count,
      );
      const examples = shortened(singleLine(dotted(...cells)), EXAMPLES.length);
      return { index, title: header || `Column ${index + 1}`, examples };
    })
    .filter(column => column.examples);

export function ColumnsStep({
  flow,
  file,
  sheet,
  townError,
}: ColumnsStepProps) {
  const columns = useMemo(() => filledColumns(sheet), [sheet]);
  const [fields, setFields] = useState(sheet.fields);
  const [town, setTown] = useState(file.answers.town ?? '');
  const [open, setOpen] = useState<(typeof columns)[number] | null>(null);
  const problem = columnsProblem(fields);
  return (
    <StepPage
      flow={flow}
      title="Columns"
      action={{
        text: 'Continue',
        disabled: !!problem,
        onPress: () =>
          flow.confirmColumns(file, { ...sheet, fields }, town.trim()),
      }}>
      <AppText>Check what each column of your file holds.</AppText>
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
      {!fields.includes('lat') && !fields.includes('position') && (
        <TextField
          label="Which town are these in?"
          icon="map-pin"
          placeholder="Optional"
          hint="Helps to find the places whose rows don’t say."
          error={townError}
          autoCorrect={false}
          value={town}
          onChangeText={setTown}
        />
      )}
      {open && (
        <MenuSheet
          title={open.title}
          items={CHOICES.map(field => ({
            title: labelOf(field),
            choice: { role: 'radio', checked: fields[open.index] === field },
            onPress: () => setFields(withField(fields, open.index, field)),
          }))}
          onClose={() => setOpen(null)}
        />
      )}
    </StepPage>
  );
}
