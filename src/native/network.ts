import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Network, NetworkState } from '@/types/platform';

// Left alone, the library pings a Google host every minute on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

function toState({ isConnected, type, details }: NetInfoState): NetworkState {
  return {
    // Null means not known yet, and trying is the way to find out.
    online: isConnected !== false,
    // Another phone's hotspot is Wi-Fi that costs what mobile data does.
    wifi: type !== 'cellular' && details?.isConnectionExpensive === false,
  };
}

export const network: Network = {
  current: () => NetInfo.fetch().then(toState),
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(toState(state))),
};
