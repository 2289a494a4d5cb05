import { liveRecords } from '@/db/records';
import { dropReplacedText, keepReplacedTexts } from '@/db/sync/replacedTexts';
import { bothTexts, textIn } from '@/rules/records/typedText';
import type { RecordType } from '@/types/records';
import type { ReplacedText } from '@/types/sync';
import type { Core } from '../core';

/** Unless both are kept, the two texts swap, so that bringing one back does not lose the other. */
export const bringBackText = (
  { journal }: Core,
  replaced: ReplacedText,
  { keepBoth = false } = {},
) =>
  journal.write(async writer => {
    const { type, id, field } = replaced;
    const [record] = await liveRecords(writer, type as RecordType, 'id', [id]);
    if (!record) {
      return;
    }
    const current = textIn(record, field);
    const text = keepBoth ? bothTexts(current, replaced.text) : replaced.text;
    await writer.save(id, [{ ...record, [field]: text }]);
    await dropReplacedText(writer, replaced);
    if (!text.includes(current)) {
      const swapped = { type, id, field, text: current, earlier: null };
      await keepReplacedTexts(writer, [swapped], { seen: true });
    }
  });

export const discardText = ({ journal }: Core, replaced: ReplacedText) =>
  journal.write(writer => dropReplacedText(writer, replaced));
