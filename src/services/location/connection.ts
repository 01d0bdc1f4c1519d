import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo probes a Google address on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export async function isOnline(): Promise<boolean> {
  return (await NetInfo.refresh()).isConnected !== false;
}

export function onConnectionChange(listener: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
