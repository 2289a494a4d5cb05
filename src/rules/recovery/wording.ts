import type { RecoveryStanding, Salvage } from '@/types/recovery';
import { counted, countedEntries, listed } from '@/utils/text';

/** Empty when nothing was lost. */
export function lossText({ lost, partial, mayBeMore }: Salvage): string {
  const parts = [
    lost.entries && countedEntries(lost.entries),
    lost.places && counted(lost.places, 'place'),
    lost.photos && counted(lost.photos, 'photo'),
    lost.drafts && counted(lost.drafts, 'draft'),
    lost.details &&
      `up to ${counted(lost.details, 'smaller detail')}, such as a tag on a place,`,
  ].filter(part => part !== 0);
  return [
    parts.length && `${listed(parts).replace(/^u/, 'U')} could not be read.`,
    partial &&
      `${countedEntries(partial)} lost any notes, price and calories that ${partial === 1 ? 'it' : 'they'} had.`,
    mayBeMore &&
      'The file was too damaged to say what else it held, so more may be missing.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function recoveryWords({
  report,
  entries,
  strayPhotos,
}: RecoveryStanding) {
  switch (report.cause) {
    case 'damaged':
      return {
        title:
          report.whole + report.partial || !report.mayBeMore
            ? 'Your journal has been repaired'
            : 'Your journal could not be read',
        message: `Its file on this device was damaged, and has been set aside. ${
          lossText(report)
            ? `${counted(report.whole, 'entry was', 'entries were')} recovered whole.`
            : 'Every entry, place and photo was recovered.'
        }`,
      };
    case 'missing':
      return entries
        ? {
            title: `Your journal has ${countedEntries(entries)} now`,
            message:
              'Its file had gone missing from this device. If some entries are still missing, a backup or sync may have them.',
          }
        : {
            title: 'Your journal is missing from this device',
            message: `Its file was gone or empty when Spoonmark opened. ${strayPhotos ? 'Your photos are safe. ' : ''}A backup or sync can bring your entries back.`,
          };
    case 'strayPhotos':
      return strayPhotos
        ? {
            title: 'Some photos have no entry',
            message:
              'This device has photos that its journal does not know. If entries are missing, a backup or sync can bring them back.',
          }
        : {
            title: 'All in order',
            message: 'Every photo on this device has its entry.',
          };
  }
}
