import { syncNow } from '@/services/sync/engine';
import { eraseCloudCopy } from '@/services/sync/eraseCloud';
import { createCloudSpace } from '../../dev/fakes/cloud';
import { newFolder } from '../archive/support';
import { launch, overwritePage, pagesOf, reportOf } from '../recovery/support';
import { logDish } from '../support/core';
import { openDevice, problemOn, textIn } from './devices';

const eraseElsewhere = async space => eraseCloudCopy(await openDevice(space));

test.each([
  ['is as it was', () => {}, null],
  ['was erased', eraseElsewhere, 'cloudEmptied'],
  ['was wiped', space => space.files.clear(), 'missing'],
  [
    'is another account’s',
    space => (space.accountId = 'other'),
    'accountChanged',
  ],
])(
  'a repaired journal still knows a cloud that %s',
  async (_state, change, problem) => {
    const [root, space] = [newFolder(), createCloudSpace()];
    await eraseElsewhere(space);
    const before = await launch(root, { space });
    await logDish(before);
    await syncNow(before);
    await logDish(before, { dishName: 'Udon' });
    await before.journal.close();
    overwritePage(root, pagesOf(root, 'entries', 'leaf')[0]);
    await change(space);

    const core = await launch(root, { space });
    await syncNow(core);
    expect(await reportOf(core)).toMatchObject({ cause: 'damaged', whole: 2 });
    expect([problemOn(core), textIn(space).includes('Udon')]).toEqual([
      problem,
      !problem,
    ]);
  },
);
