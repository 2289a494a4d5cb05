import type { SteadyTime } from '@/rules/steadyTime';
import type { RecoveryReport } from '@/types/recovery';
import type { Sql } from './sql';

/** Facts about this copy of the database rather than the journal in it. They never sync, and erasing leaves them. */
interface DeviceState {
  /** Where the steady clock last stood, for the next launch to go on from. */
  clock: SteadyTime;
  /** The same as in the settings, for as long as this is the database that last had the photo folder. */
  launchId: string;
  recovery: RecoveryReport;
}

export async function readDeviceState<Name extends keyof DeviceState>(
  db: Sql,
  name: Name,
): Promise<DeviceState[Name] | null> {
  const [value = 'null'] = await db.column<string>(
    'SELECT value FROM device_state WHERE name = ?',
    [name],
  );
  return JSON.parse(value);
}

export const saveDeviceState = <Name extends keyof DeviceState>(
  db: Sql,
  name: Name,
  value: DeviceState[Name] | null,
) =>
  db.run('INSERT OR REPLACE INTO device_state VALUES (?, ?)', [
    name,
    JSON.stringify(value),
  ]);
