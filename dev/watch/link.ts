import { MAX_WATCH_PAYLOAD_BYTES } from '@/rules/watch/watchList';
import type { WatchLink } from '@/types/watch';
import { DEVICE_NAME } from '../settings';
import { offerList } from './listStore';

/** The watch is paired with the first device. It hears of a new list through the `storage` event. */
export const createPreviewWatchLink = (): WatchLink => ({
  maxPayloadBytes: MAX_WATCH_PAYLOAD_BYTES,
  async publish(payload) {
    if (DEVICE_NAME === 'first') {
      offerList(localStorage, payload);
    }
  },
});
