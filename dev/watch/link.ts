import { MAX_WATCH_PAYLOAD_BYTES } from '@/rules/watch/watchList';
import type { WatchLink } from '@/types/watch';
import { DEVICE_NAME } from '../settings';

const SENT_KEY = 'spoonmark-watch-sent';

export const lastSent = () => localStorage.getItem(SENT_KEY) ?? '';

/** The watch is paired with the first device. It hears of a new list through the `storage` event. */
export const createPreviewWatchLink = (): WatchLink => ({
  maxPayloadBytes: MAX_WATCH_PAYLOAD_BYTES,
  async publish(payload) {
    if (DEVICE_NAME === 'first') {
      localStorage.setItem(SENT_KEY, payload);
    }
  },
});
