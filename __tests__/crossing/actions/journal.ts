import { DAY } from '@/constants/time';
import { listImports, listUndoneImports } from '@/db/import/imports';
import { offeredTexts } from '@/db/sync/replacedTexts';
import { DELETED_KINDS } from '@/rules/archive/bringBack';
import { restoreImport } from '@/services/import/restoreImport';
import { undoImport } from '@/services/import/undoImport';
import { purgeExpired } from '@/services/purge';
import { syncNow } from '@/services/sync/engine';
import { bringBackText } from '@/services/sync/replacedTexts';
import { changeTag, deleteTag } from '@/services/tags/editTags';
import { exportOf, restore } from '../../archive/support';
import { importFile } from '../../import/support';
import { onOne, rowsOf, someOf, TAGS, tags, TIPS, VENUES } from '../choices';

/** It may bring anything that was done elsewhere or earlier, so only the ledger can judge it. */
const merging = run => ({ run, takes: ['*'], yields: true });

/** What a changed row may correct. */
const CORRECTED = ['* price', '* tag'];

function fileOf(random) {
  const rows = [
    ...VENUES,
    ...TIPS.map(name => ({ name, lat: '', lng: '' })),
  ].flatMap(({ name, lat, lng }) => [
    `${name},Soup,4,${random.pick([18, 28])},2025-05-23,${lat},${lng},,${random.pick(TAGS)}`,
    `${name},,,,,${lat},${lng},From the list,cheap`,
  ]);
  return [
    'Name,Dish,Rating,Price,Date,Lat,Lng,Notes,Tags',
    random.pick(rows),
    ...someOf(random, rows),
  ].join('\n');
}

export const JOURNAL_ACTIONS = {
  sync: [12, ({ core }) => merging(() => syncNow(core))],
  undo: [
    4,
    ({ core, undos }) => {
      const deed = undos.get(core);
      undos.delete(core);
      return deed;
    },
  ],
  bringBackText: [
    1,
    onOne(
      async core =>
        (await offeredTexts(core.journal, null)).filter(
          text => text.field === 'notes',
        ),
      (text, { core, random }) => {
        const keepBoth = random.chance(0.5);
        return { run: () => bringBackText(core, text, { keepBoth }) };
      },
    ),
  ],
  waitAMonth: [
    1,
    ({ core, undos }) => {
      core.device.clock.advance(31 * DAY);
      undos.clear();
      return { run: () => purgeExpired(core) };
    },
  ],

  renameTag: [
    1,
    onOne(tags, ({ key, name, color }, { core, random, word }) => {
      const look = { name: random.pick([`re${word}`, ...TAGS]), color };
      const label = [`notes label ${name}`];
      return {
        run: () => changeTag(core, key, look),
        takes: label,
        voids: label,
      };
    }),
  ],
  deleteTag: [
    1,
    onOne(tags, async ({ key, name }, { core }) => {
      const uses = [
        `notes label ${name}`,
        ...(await core.journal.column(
          "SELECT '* tag ' || id FROM tag_aliases WHERE tagKey = ?",
          [key],
        )),
      ];
      return { run: () => deleteTag(core, key), takes: uses, voids: uses };
    }),
  ],

  import: [
    3,
    ({ core, random }) => {
      const file = fileOf(random);
      return {
        run: () => importFile(core, 'log.csv', file),
        takes: CORRECTED,
        yields: true,
      };
    },
  ],
  undoImport: [
    2,
    onOne(
      core => listImports(core.journal),
      ({ id }, { core }) => merging(() => undoImport(core, id)),
    ),
  ],
  restoreImport: [
    1,
    onOne(
      core => listUndoneImports(core.journal),
      ({ id }, { core }) => ({
        run: () => restoreImport(core, id),
        takes: CORRECTED,
        yields: true,
      }),
    ),
  ],
  backUp: [
    1,
    onOne(rowsOf('entries'), (_, { core, backups }) => ({
      run: async () => backups.push((await exportOf(core)).uri),
    })),
  ],
  restoreBackup: [
    1,
    ({ core, random, backups }) => {
      const uri = random.pick(backups);
      const bringBack = someOf(random, Object.keys(DELETED_KINDS));
      return uri && merging(() => restore(core, uri, { bringBack }));
    },
  ],
};
