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
import type { FileStepProps } from '@/hooks/import/useImport';
import type { ImportReview } from '@/hooks/import/useImportReview';
import { isImportable } from '@/rules/import/review';
import { counted, dotted, grouped } from '@/utils/text';
import { DayField } from '../entries/DateFields';

export function ReviewSummary({
  flow,
  file: { name, source, choices },
  rowCount,
  review,
}: FileStepProps & { rowCount: number; review: ImportReview }) {
  const { groups, shown, withoutPin, withoutDish, withoutDate } = review;
  const allTicked = shown.every(
    row => !isImportable(row) || review.isTicked(row),
  );
  return (
    <Column gap="md">
      <ListRow
        icon="file-text"
        title={name}
        subtitle={dotted(
          source.formats.filter(format => format !== name).join(', '),
          counted(rowCount, 'row'),
        )}
      />
      <ImportTiles counts={review.counts} />
      {withoutPin > 0 && (
        <AppText kind="small" ink="muted">
          {counted(withoutPin, 'meal has', 'meals have')} no pin yet. A meal
          joins your Journal once its place is on the map.
        </AppText>
      )}
      {source.notices.length > 0 && (
        <Notice tone="warning" text={source.notices.join('\n')} />
      )}
      {withoutDish > 0 && (
        <TextField
          label={`Dish name for ${counted(withoutDish, 'meal')} without one`}
          placeholder={STAND_IN_DISH}
          maxLength={MAX_NAME_LENGTH}
          value={choices.dish}
          onChangeText={dish => flow.choose({ dish })}
        />
      )}
      {withoutDate > 0 && (
        <DayField
          label={`Date for ${counted(withoutDate, 'meal')} without one`}
          value={choices.day}
          onChange={day => flow.choose({ day })}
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
            {groups.map(group => (
              <Chip
                key={group.name}
                text={`${group.name} ${grouped(group.count)}`}
                selected={group.name === review.filter}
                onPress={() => review.setFilter(group.name)}
              />
            ))}
          </ChipWrap>
        )}
      </Column>
      {review.loneGuessCount > 1 && (
        <ActionButton
          kind="outlined"
          icon="map-pin"
          text={`Yes to all ${grouped(review.loneGuessCount)} with one guess`}
          onPress={review.takeLoneGuesses}
        />
      )}
    </Column>
  );
}
