import { Notice } from '@/components/feedback/Notice';
import { ActionButton } from '@/components/forms/ActionButton';
import { TextField } from '@/components/forms/TextField';
import { ImportTiles } from '@/components/import/ImportTiles';
import { ChipWrap, Column, Row } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { STAND_IN_DISH } from '@/constants/imports';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import type { OpenFile } from '@/hooks/import/useImport';
import type { ImportReview } from '@/hooks/import/useImportReview';
import { isImportable } from '@/rules/import/review';
import { counted, countedEntries, dotted, grouped } from '@/utils/text';
import { DayField } from '../../entries/DateFields';

export function ReviewSummary({
  file,
  review,
}: {
  file: OpenFile;
  review: ImportReview;
}) {
  const { groups, shown, withoutDish, withoutDate } = review;
  const allTicked = shown.every(
    row => !isImportable(row) || review.isTicked(row),
  );
  return (
    <Column gap="md">
      <ListRow
        icon="file-text"
        title={file.name}
        subtitle={dotted(file.format, counted(file.rows.length, 'row'))}
      />
      <ImportTiles counts={review.counts} />
      {file.notices.length > 0 && (
        <Notice tone="warning" text={file.notices.join('\n')} />
      )}
      {withoutDish > 0 && (
        <TextField
          label={`Dish name for ${countedEntries(withoutDish)} without one`}
          placeholder={STAND_IN_DISH}
          maxLength={MAX_NAME_LENGTH}
          value={review.dish}
          onChangeText={review.setDish}
        />
      )}
      {withoutDate > 0 && (
        <DayField
          label={`Date for ${countedEntries(withoutDate)} without one`}
          value={review.standIns.day}
          onChange={review.setDay}
        />
      )}
      <Column>
        <Row>
          <Column fill>
            <AppText role="heading" aria-level={2} kind="heading">
              Rows
            </AppText>
          </Column>
          {shown.some(isImportable) && (
            <ActionButton
              kind="text"
              text={allTicked ? 'Untick all' : 'Tick all'}
              onPress={() => review.tick(shown, !allTicked)}
            />
          )}
        </Row>
        {groups.length > 1 && (
          <ChipWrap>
            {groups.map(({ name, rows }) => (
              <Chip
                key={name}
                text={`${name} ${grouped(rows.length)}`}
                selected={name === review.filter}
                onPress={() => review.setFilter(name)}
              />
            ))}
          </ChipWrap>
        )}
      </Column>
    </Column>
  );
}
