import { Column } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import type { FileStepProps } from '@/hooks/import/useImport';
import { shortened } from '@/rules/import/cellText';
import { partTitle } from '@/rules/import/wording';
import type { Spreadsheet } from '@/types/imports';
import { counted, dotted } from '@/utils/text';
import { StepPage } from './StepPage';

const HEADINGS_SHOWN = 70;

export function SheetsStep({ flow, file: { source, sheets } }: FileStepProps) {
  const hasOtherRows = source.parts.length > 0;
  const toggle = (sheet: Spreadsheet) =>
    flow.change({
      sheets: source.sheets.filter(
        each => sheets.includes(each) !== (each === sheet),
      ),
    });
  return (
    <StepPage
      flow={flow}
      title="Sheets"
      action={{
        text: 'Continue',
        disabled: !sheets.length && !hasOtherRows,
        onPress: flow.proceed,
      }}>
      <AppText>
        {hasOtherRows
          ? 'Besides the places that Spoonmark knows how to read, this file holds other tables. Tick any that list places or meals.'
          : 'Tick the sheets that list your places or meals.'}
      </AppText>
      <Column>
        {source.sheets.map((sheet, index) => (
          <ListRow
            key={index}
            icon="grid"
            title={partTitle(sheet.name)}
            subtitle={dotted(
              counted(sheet.lines.length, 'row'),
              shortened(
                sheet.headers.filter(Boolean).join(', '),
                HEADINGS_SHOWN,
              ),
            )}
            choice={{ role: 'checkbox', checked: sheets.includes(sheet) }}
            onPress={() => toggle(sheet)}
          />
        ))}
      </Column>
    </StepPage>
  );
}
