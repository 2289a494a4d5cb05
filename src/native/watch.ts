import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { MAX_WATCH_PAYLOAD_BYTES } from '@/rules/watch/watchList';
import type { WatchLink } from '@/types/watch';
import { createApplePublisher } from './watchApple';

const publishToWear: WatchLink['publish'] = payload =>
  requireNativeModule<Pick<WatchLink, 'publish'>>('WearLink').publish(payload);

export const createWatchLink = (): WatchLink => ({
  maxPayloadBytes: MAX_WATCH_PAYLOAD_BYTES,
  publish: Platform.OS === 'ios' ? createApplePublisher() : publishToWear,
});
