import { useNetworkState } from "expo-network";

/** False only when the device knows that it has no connection; a call can still fail while this is true. */
export function useOnline(): boolean {
  return useNetworkState().isConnected !== false;
}
