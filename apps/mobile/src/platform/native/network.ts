import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../network';

export function createNativeNetwork(): Network {
  // By default NetInfo polls a Google address on iOS. The app's own requests test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onReconnect(listener) {
      // NetInfo reports the current state on subscription, and again when only the signal changes.
      let previousConnection: string | null = null;
      return NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
        const connection = `${type} ${isConnected} ${isInternetReachable === true}`;
        const hasChanged = previousConnection !== null && connection !== previousConnection;
        previousConnection = connection;
        if (hasChanged && isConnected) listener();
      });
    },
  };
}
