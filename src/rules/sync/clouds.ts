import type { Cloud, CloudKind } from '@/types/cloud';
import type { Device } from '@/types/platform';

export const CLOUD_NAMES: Record<CloudKind, string> = {
  drive: 'Google Drive',
  icloud: 'iCloud',
};

export const otherKind = (kind: CloudKind): CloudKind =>
  kind === 'drive' ? 'icloud' : 'drive';

type Clouds = Pick<Device, 'cloud' | 'secondCloud'>;

export const cloudsOf = ({ cloud, secondCloud }: Clouds): Cloud[] =>
  secondCloud ? [cloud, secondCloud] : [cloud];

/** The platform's own cloud, unless the device has the one asked for. */
export const cloudOfKind = (device: Clouds, kind: CloudKind | null): Cloud =>
  cloudsOf(device).find(cloud => cloud.kind === kind) ?? device.cloud;
