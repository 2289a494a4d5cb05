import { countUnsynced } from '@/db/sync/counts';
import { offeredTexts } from '@/db/sync/replacedTexts';
import { deviceWarning } from '@/rules/archive/eraseWarnings';
import { hasContent } from '@/rules/versions';
import { eraseDevice } from '@/services/archive/eraseDevice';
import { checkCloudCopy } from '@/services/sync/checkCloudCopy';
import { chooseSync } from '@/services/sync/controls';
import type { Phone } from './phone';
import type { World } from './world';

/** The user reads the warning, if the app gives one, and erases. That may stop anywhere. Sync is then turned on again. */
export async function erasePhone(
  world: World,
  { core, consent, quirks, records }: Phone,
  beforehand: (warned: boolean) => Promise<unknown>,
) {
  // The dialog covers the app, so nothing is edited meanwhile.
  quirks.duringRequest = async () => {};
  const verdict = await checkCloudCopy(core);
  const { tone } = deviceWarning(
    verdict,
    await countUnsynced(core.journal),
    '',
  );
  world.log.push(`(${tone})`);
  // It always says that replaced text and Recently deleted never sync.
  world.declined.push(...(await offeredTexts(core.journal, null)));
  records()
    .filter(record => record.deleted && hasContent(record))
    .forEach(record => world.purged.add(record.id));
  await beforehand(tone !== 'success');
  try {
    await eraseDevice(core);
  } finally {
    if (!records().length) {
      consent.agreed();
    }
    await chooseSync(core, true);
  }
}
