import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

const OFFLINE_DEBOUNCE_MS = 1500;

interface NetworkState {
  /** False as soon as the OS reports no connection. An unknown state counts as connected. */
  isConnected: boolean;
  /** True once the connection has been absent for OFFLINE_DEBOUNCE_MS. The UI reads this value. */
  isOffline: boolean;
}

const useNetworkStore = create<NetworkState>()(() => ({ isConnected: true, isOffline: false }));

export function useIsConnected(): boolean {
  return useNetworkStore((state) => state.isConnected);
}

export function useIsOffline(): boolean {
  return useNetworkStore((state) => state.isOffline);
}

/** Returns the stop function. */
export function startNetworkMonitor(): () => void {
  // The default reachability probe polls a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    clearTimeout(timer);
    if (isConnected === false) {
      useNetworkStore.setState({ isConnected: false });
      timer = setTimeout(() => useNetworkStore.setState({ isOffline: true }), OFFLINE_DEBOUNCE_MS);
    } else {
      useNetworkStore.setState({ isConnected: true, isOffline: false });
    }
  });

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
