import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../network';

// NetInfo would otherwise poll an outside host, and an office PBX needs no internet.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const phoneNetwork: Network = {
  subscribe: (listener) =>
    NetInfo.addEventListener(({ type, isConnected, details }) => {
      const address = details && 'ipAddress' in details ? String(details.ipAddress) : '';
      listener({ online: isConnected !== false, path: `${type} ${address}` });
    }),
};
