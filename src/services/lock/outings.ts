import type { Device } from '@/types/platform';

const underWay = new WeakMap<Device, () => boolean>();

/**
 * On Android the camera, pickers and system prompts are other apps, so each sends this one to the
 * background. This gives the same device, keeping count of such outings.
 */
export function countingOutings(host: Device): Device {
  const { photoInput, documents, location, lock, cloud } = host;
  let count = 0;
  const outing =
    <Args extends unknown[], T>(call: (...args: Args) => Promise<T>) =>
    async (...args: Args) => {
      count += 1;
      try {
        return await call(...args);
      } finally {
        count -= 1;
      }
    };
  const device: Device = {
    ...host,
    photoInput: {
      ...photoInput,
      takePhoto: outing(photoInput.takePhoto),
      pickPhotos: outing(photoInput.pickPhotos),
    },
    documents: {
      pick: outing(documents.pick),
      share: outing(documents.share),
      shareText: outing(documents.shareText),
    },
    location: { ...location, requestAccess: outing(location.requestAccess) },
    lock: { ...lock, verify: outing(lock.verify) },
    cloud: cloud.signIn ? { ...cloud, signIn: outing(cloud.signIn) } : cloud,
  };
  underWay.set(device, () => lock.promptsLeaveApp && count > 0);
  return device;
}

export const isOnOuting = (device: Device): boolean =>
  underWay.get(device)?.() ?? false;
